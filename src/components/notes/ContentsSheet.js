import { useTranslation } from "react-i18next";

import { formatSectionHeading } from "../../domain/reading";
import { useTheme } from "../../theme";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

function ContentsRow({ title, isCurrent, isBookmarked, onPress }) {
  const { t } = useTranslation("notes");
  const { isLargeText } = useTheme();
  const badge = isCurrent && <Badge tone="notes" icon="eye" label={t("reader.current")} />;
  const states = [isCurrent && t("reader.current"), isBookmarked && t("bookmarks.state")];

  return (
    <ListRow
      title={title}
      titleColor={isCurrent ? "notes" : "text"}
      aria-label={[title, ...states.filter(Boolean)].join(", ")}
      trailing={
        <Row>
          {!isLargeText && badge}
          {isBookmarked && <Icon name="bookmark" size={18} color="notes" />}
        </Row>
      }
      onPress={onPress}
    >
      {isLargeText && isCurrent && <Row>{badge}</Row>}
    </ListRow>
  );
}

export function ContentsSheet({ note, currentIndex, onSelect, onClose }) {
  const { t } = useTranslation("notes");

  function selectSection(index) {
    onClose();
    onSelect(index);
  }

  return (
    <Sheet title={t("reader.contents")} subtitle={note.title} onClose={onClose}>
      <ListGroup>
        {note.sections.map((section, index) => (
          <ContentsRow
            key={section.id}
            title={formatSectionHeading(section.heading, index)}
            isCurrent={index === currentIndex}
            isBookmarked={note.bookmarkedSectionIds.includes(section.id)}
            onPress={() => selectSection(index)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
