import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Tile } from "../Tile";

const LINK_PROPS = {
  icon: "chatbubble-ellipses",
  tone: "tutor",
  onPress: () => router.push("/student/tutor"),
};

export function TutorTile() {
  const { t } = useTranslation("tutor");

  return <Tile {...LINK_PROPS} value={t("title")} label={t("tileLabel")} />;
}

/** The tile's link as a full-width row, for a screen without other tiles. */
export function TutorCard() {
  const { t } = useTranslation("tutor");

  return (
    <ListGroup>
      <ListRow {...LINK_PROPS} title={t("title")} subtitle={t("list.emptyMessage")} />
    </ListGroup>
  );
}
