import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

export function openAllergySettings() {
  router.push("/settings/allergies");
}

/** The saved allergies above the menus, or an invitation to save some. */
export function MyAllergies({ allergenCodes }) {
  const { t } = useTranslation("meals");

  if (allergenCodes.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="medkit"
          tone="success"
          title={t("allergies.inviteTitle")}
          subtitle={t("allergies.inviteMessage")}
          onPress={openAllergySettings}
        />
      </ListGroup>
    );
  }
  return (
    <Row wrap>
      <AppText variant="caption" color="textSecondary">
        {t("allergies.mine")}
      </AppText>
      {allergenCodes.map((code) => (
        <Badge
          key={code}
          icon="warning"
          tone="danger"
          label={`${code} ${t(`allergens.${code}`)}`}
        />
      ))}
    </Row>
  );
}
