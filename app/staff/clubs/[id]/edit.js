import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ClubEditor } from "../../../../src/components/clubs/ClubEditor";
import { DetailState } from "../../../../src/components/school/DetailState";
import { useStaffClub } from "../../../../src/hooks/clubs/useClubs";

export default function EditClubRoute() {
  const { t } = useTranslation("clubs");
  const { id } = useLocalSearchParams();

  return (
    <DetailState query={useStaffClub(id)} title={t("editor.editTitle")}>
      {(club) => <ClubEditor club={club} />}
    </DetailState>
  );
}
