import { useTranslation } from "react-i18next";

import { useStaffAction } from "../../hooks/school/useStaffAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { formatRelativeTime } from "../../i18n/format";
import { decideApplication } from "../../services/clubs.service";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { formatStudentClass, joinLabels } from "../school/labels";

export function ApplicantCard({ student, application, isClubFull, now }) {
  const { t } = useTranslation("clubs");
  const isOnline = useIsOnline();
  const name = student.displayName;
  const decision = useStaffAction(
    "clubs",
    (status) => decideApplication(application, status),
    (_, status) => showToast(t(`decided.${status}`, { name })),
  );

  function renderDecisionButton(status, props) {
    const label = t(`decide.${status}`);
    const isUnavailable = status === "accepted" && isClubFull;
    return (
      <Button
        isCompact
        grow={1}
        label={label}
        aria-label={`${label}, ${name}`}
        disabled={isUnavailable || !isOnline || decision.isPending}
        isLoading={decision.isPending && decision.variables === status}
        onPress={() => decision.mutate(status)}
        {...props}
      />
    );
  }

  return (
    <Card>
      <Column>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinLabels(formatStudentClass(student), formatRelativeTime(application.createdAt, now))}
        </AppText>
      </Column>
      <AppText>{application.note}</AppText>
      {application.status === "pending" ? (
        <Row wrap>
          {renderDecisionButton("rejected", { variant: "outline", tone: "neutral" })}
          {renderDecisionButton("accepted", { tone: "school", icon: "checkmark" })}
        </Row>
      ) : (
        renderDecisionButton("pending", { variant: "tinted", tone: "neutral", icon: "arrow-undo" })
      )}
    </Card>
  );
}
