import { useTranslation } from "react-i18next";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Row } from "../Layout";
import { Screen } from "../Screen";

const TOPICS = [
  { name: "stored", icon: "server", tone: "brand" },
  { name: "ai", icon: "sparkles", tone: "tutor" },
  { name: "school", icon: "school", tone: "school" },
  { name: "sharing", icon: "link", tone: "notes" },
  { name: "phone", icon: "phone-portrait", tone: "timetable" },
  { name: "crashes", icon: "construct", tone: "exam" },
  { name: "choices", icon: "hand-left", tone: "success" },
];

export function PrivacyScreen() {
  const { t } = useTranslation("settings");

  return (
    <Screen title={t("privacy.title")}>
      {TOPICS.map(({ name, icon, tone }) => (
        // Focusable, so that a keyboard can scroll a page that has no controls.
        <Card key={name} tabIndex={0}>
          <Row gap="md">
            <IconSquare isTinted icon={icon} tone={tone} size={32} />
            <AppText role="heading" aria-level={2} variant="heading">
              {t(`privacy.${name}.title`)}
            </AppText>
          </Row>
          <AppText color="textSecondary">{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
