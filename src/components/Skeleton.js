import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, RADIUS } from "../theme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

export function SkeletonBlock({ width = "100%", height = 14, radius = RADIUS.badge }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The placeholder for content that is loading. */
export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t("loading")} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={36} height={36} radius={RADIUS.iconSquare} />
            <Column gap="sm" grow>
              <SkeletonBlock width={index % 2 ? "48%" : "64%"} />
              <SkeletonBlock width="32%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { backgroundColor: colors.track },
}));
