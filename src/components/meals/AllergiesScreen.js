import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAllergenCodes } from "../../hooks/meals/useAllergies";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { saveAllergenCodes } from "../../services/meals.service";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { AllergenPicker } from "./AllergenPicker";

/** Edits the student's allergies, in Settings and in onboarding. */
export function AllergiesScreen({ screenProps, intro, submitLabel, onSaved }) {
  const { t } = useTranslation("meals");
  const allergiesQuery = useAllergenCodes();
  const [draftCodes, setDraftCodes] = useState(null);
  const codes = draftCodes ?? allergiesQuery.data;
  const isDirty = draftCodes !== null && draftCodes.join() !== allergiesQuery.data.join();
  const allowLeave = useDiscardGuard(isDirty);

  async function saveCodes() {
    if (isDirty) {
      await saveAllergenCodes(codes);
    }
    allowLeave();
    await onSaved();
  }

  return (
    <Screen {...screenProps} footer={codes && <Button label={submitLabel} onPress={saveCodes} />}>
      {intro}
      <Banner icon="lock-closed" message={t("allergies.privacy")} />
      <QueryState query={allergiesQuery}>
        {() => <AllergenPicker codes={codes} onChange={setDraftCodes} />}
      </QueryState>
    </Screen>
  );
}
