import { useTranslation } from "react-i18next";

import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { FieldLabel } from "../TextField";

export function KeepElectivesOptions({ plan, keepElectives, onChange }) {
  const { t } = useTranslation("onboarding");

  return (
    <Column gap="sm">
      <FieldLabel>{t("keep.question")}</FieldLabel>
      <ListGroup role="radiogroup" aria-label={t("keep.question")}>
        <OptionRow
          title={t("keep.yes")}
          subtitle={plan.electives.map(({ name }) => name).join(", ")}
          isSelected={keepElectives}
          onPress={() => onChange(true)}
        />
        <OptionRow
          title={t("keep.no")}
          subtitle={t("keep.noMessage")}
          isSelected={!keepElectives}
          onPress={() => onChange(false)}
        />
      </ListGroup>
    </Column>
  );
}
