import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showToast } from "../../store/overlay.store";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

const HELPLINE_NUMBERS = { suicide: "109", youth: "1388", schoolViolence: "117", police: "112" };

export function Helplines() {
  const { t } = useTranslation("tutor");

  async function callNumber(number) {
    try {
      await Linking.openURL(`tel:${number}`);
    } catch {
      showToast(t("helplines.callFailed", { number }), "info");
    }
  }

  return (
    <ListGroup>
      {Object.entries(HELPLINE_NUMBERS).map(([key, number]) => (
        <ListRow
          key={key}
          aria-label={t("helplines.call", { number, name: t(`helplines.${key}`) })}
          title={number}
          subtitle={t(`helplines.${key}`)}
          trailing={<IconSquare icon="call" tone="success" />}
          onPress={() => callNumber(number)}
        />
      ))}
    </ListGroup>
  );
}
