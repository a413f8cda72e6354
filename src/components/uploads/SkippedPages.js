import { useTranslation } from "react-i18next";

import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { SectionHeader } from "../SectionHeader";

const REASON_MARKS = {
  blank: { icon: "document-outline", tone: "neutral" },
  unreadable: { icon: "eye-off", tone: "exam" },
};

export function SkippedPages({ pages }) {
  const { t } = useTranslation("uploads");
  if (pages.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("skipped.title", { count: pages.length })} />
      <ListGroup>
        {pages.map(({ page, reason, detail }) => (
          <ListRow
            key={page}
            leading={<IconSquare isTinted {...REASON_MARKS[reason]} />}
            title={t(`skipped.${reason}`, { page })}
            subtitle={detail}
          />
        ))}
      </ListGroup>
    </>
  );
}
