import { useTranslation } from "react-i18next";

import { getFocusedMinutes } from "../../domain/focusSession";
import { formatDate } from "../../i18n/format";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { formatMinutes } from "./formatMinutes";

const STATE_ICONS = {
  completed: { icon: "checkmark-circle", tone: "success" },
  abandoned: { icon: "stop-circle", tone: "exam" },
};

export function FocusHistoryRow({ session }) {
  const { t } = useTranslation("focus");

  return (
    <ListGroup>
      <ListRow
        accessible
        leading={<IconSquare isTinted {...STATE_ICONS[session.state]} />}
        title={t(`states.${session.state}`)}
        subtitle={formatDate(session.start, "dateTime")}
        value={formatMinutes(getFocusedMinutes(session))}
      />
    </ListGroup>
  );
}
