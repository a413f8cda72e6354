import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

const SOURCES = [
  { key: "camera", icon: "camera", tone: "notes" },
  { key: "library", icon: "images", tone: "timetable" },
  { key: "pdf", icon: "document-text", tone: "exam" },
];

/** `handlers` maps "camera", "library" and "pdf" to the function that opens that source. */
export function SourceList({ handlers, disabled }) {
  const { t } = useTranslation("uploads");

  return (
    <ListGroup>
      {SOURCES.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`sources.${key}.title`)}
          subtitle={t(`sources.${key}.summary`)}
          disabled={disabled}
          onPress={handlers[key]}
        />
      ))}
    </ListGroup>
  );
}

export function SourceButtons({ handlers, disabled }) {
  const { t } = useTranslation("uploads");

  return (
    <Row wrap>
      {SOURCES.map(({ key, icon }) => (
        <Button
          key={key}
          grow
          isCompact
          variant="tinted"
          tone="notes"
          icon={icon}
          label={t(`sources.${key}.short`)}
          aria-label={t("sources.add", { source: t(`sources.${key}.short`) })}
          disabled={disabled}
          onPress={handlers[key]}
        />
      ))}
    </Row>
  );
}
