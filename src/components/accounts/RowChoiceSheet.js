import { useTranslation } from "react-i18next";

import { getAvailableCandidateIds, NEW_STUDENT, SKIP_ROW } from "../../domain/rosterPlan";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { joinLabels } from "../school/labels";
import { Sheet } from "../Sheet";
import { formatPosition } from "./labels";

/** Asks which account a roster row denotes. */
export function RowChoiceSheet({ plan, row, accountsById, onChoose, onClose }) {
  const { t } = useTranslation("accounts");
  const currentChoice = { create: NEW_STUDENT, skip: SKIP_ROW }[row.action] ?? row.accountId;
  const accountOptions = getAvailableCandidateIds(plan, row).map((id) => {
    const account = accountsById[id];
    return {
      choice: id,
      title: joinLabels(account.displayName, formatPosition(account)),
      subtitle: joinLabels(
        account.academicYear && t("preview.year", { year: account.academicYear }),
        account.loginId,
        !account.isActive && t("status.deactivated"),
      ),
    };
  });
  const options = [
    ...accountOptions,
    { choice: NEW_STUDENT, title: t("choice.new"), subtitle: t("choice.newDescription") },
    { choice: SKIP_ROW, title: t("choice.skip") },
  ];

  return (
    <Sheet
      title={joinLabels(row.displayName, formatPosition(row))}
      subtitle={t("choice.question")}
      onClose={onClose}
    >
      <ListGroup role="radiogroup" aria-label={t("choice.question")}>
        {options.map(({ choice, title, subtitle }) => (
          <OptionRow
            key={choice}
            tone="school"
            title={title}
            subtitle={subtitle}
            isSelected={choice === currentChoice}
            onPress={() => onChoose(choice)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
