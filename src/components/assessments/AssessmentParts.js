import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSubjectIcon } from "../../domain/subjectStyle";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { formatDate } from "../../i18n/format";
import { SPACING } from "../../theme";
import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { ChipGroup } from "../Chip";
import { Row } from "../Layout";
import { DeadlineBadge } from "../school/DeadlineBadge";
import { joinLabels } from "../school/labels";
import { FactRow, RecordTitle } from "../school/RecordParts";

const STATUS_STYLES = {
  submitted: { icon: "checkmark-circle", tone: "success" },
  late: { icon: "alarm", tone: "exam" },
  missing: { icon: "ellipse-outline", tone: "neutral" },
  unsent: { icon: "cloud-upload", tone: "exam" },
};

export function SubmissionBadge({ status, count }) {
  const { t } = useTranslation("assessments");
  const label = t(`status.${status}`);
  return (
    <Badge {...STATUS_STYLES[status]} label={count === undefined ? label : `${label} ${count}`} />
  );
}

export function ReceiptBanner({ submission }) {
  const { t } = useTranslation("assessments");
  const status = submission.late ? "late" : "submitted";

  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={t(`status.${status}`)}
      message={t("receivedAt", { time: formatDate(submission.submittedAt, "dateTime") })}
    />
  );
}

export function DeadlineFilter({ value, onChange }) {
  const { t } = useTranslation("assessments");
  const options = ["upcoming", "past"].map((name) => ({ value: name, label: t(`filter.${name}`) }));
  return (
    <ChipGroup
      tone="school"
      label={t("filter.label")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function AssessmentTitle({ assessment: { title, subject }, caption, isHeading }) {
  const hue = useSubjectHue(subject);

  return (
    <RecordTitle
      icon={subject ? getSubjectIcon(subject) : "clipboard"}
      tone={subject ? hue : "school"}
      title={title}
      caption={joinLabels(subject, caption)}
      isHeading={isHeading}
    />
  );
}

/** A list item; `children` go below the title. */
export function AssessmentCard({ assessment, onPress, children }) {
  const { t } = useTranslation("assessments");
  const time = formatDate(assessment.dueAt, "dateTime");

  return (
    <Card onPress={onPress} style={styles.card}>
      <AssessmentTitle assessment={assessment} caption={t("deadline.due", { time })} />
      {children}
    </Card>
  );
}

/** The top of a detail screen; `children` go below the deadline. */
export function AssessmentSummary({ assessment, caption, now, children }) {
  const { t } = useTranslation("assessments");
  const time = formatDate(assessment.dueAt, "dateTime");

  return (
    <Card style={styles.card}>
      <AssessmentTitle isHeading assessment={assessment} caption={caption} />
      <Row wrap justify="space-between">
        <FactRow icon="calendar-outline">{t("deadline.due", { time })}</FactRow>
        <DeadlineBadge deadline={assessment.dueAt} now={now} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
