import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

const POINT_ICONS = { provider: "cloud-upload", privacy: "eye-off", accuracy: "search" };

export function AiDisclosureSheet({ onAccept, onClose }) {
  const { t } = useTranslation("uploads");

  return (
    <Sheet
      title={t("disclosure.title")}
      onClose={onClose}
      footer={<Button tone="notes" label={t("disclosure.accept")} onPress={onAccept} />}
    >
      <ListGroup>
        {Object.entries(POINT_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            leading={<IconSquare isTinted icon={icon} tone="notes" />}
            title={t(`disclosure.${key}.title`)}
            subtitle={t(`disclosure.${key}.message`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
