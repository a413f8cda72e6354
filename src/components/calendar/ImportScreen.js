import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { useSchoolFileImport } from "../../hooks/calendar/useCalendar";
import { i18n } from "../../i18n";
import { getErrorMessage } from "../../i18n/errors";
import { formatFileSize } from "../../i18n/format";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { SaveButton } from "./SaveButton";

const MAX_FILE_SIZE = 20 * 1024 * 1024;
// Android reports CSV and JSON files under many types, so the server decides by content.
const ANY_FILE_TYPE = ["*/*"];
const FILE_KINDS = [
  { kind: "timetable", icon: "grid", tone: "timetable" },
  { kind: "meals", icon: "restaurant", tone: "success" },
  { kind: "calendar", icon: "calendar", tone: "school" },
];

function describeRefusal(error) {
  if (error.code !== "school_file_refused") {
    return getErrorMessage(error);
  }
  const { reason, rowNumber, column } = error.details;
  return i18n.t(`calendar:import.reasons.${reason}`, { rowNumber, column });
}

function describeSummary({ kind, rowCount, savedCount, removedCount, expectedRowCount }) {
  if (kind === null) {
    return { tone: "neutral", message: i18n.t("calendar:import.noData") };
  }
  if (expectedRowCount !== null) {
    const message = i18n.t("calendar:import.incomplete", { rowCount, expectedRowCount });
    return { tone: "exam", icon: "warning", message };
  }
  const message = i18n.t(`calendar:import.${savedCount + removedCount ? "done" : "unchanged"}`, {
    kind: i18n.t(`calendar:import.kinds.${kind}`),
    count: rowCount,
  });
  return { tone: "success", icon: "checkmark-circle", message };
}

function ImportOutcome({ upload }) {
  const { t } = useTranslation("calendar");
  const title = upload.variables?.name;

  if (upload.isError) {
    return <Banner tone="danger" title={title} message={describeRefusal(upload.error)} />;
  }
  if (upload.isSuccess) {
    return <Banner title={title} {...describeSummary(upload.data)} />;
  }
  return (
    upload.isPending && (
      <Banner icon="hourglass" tone="school" title={title} message={t("import.pending")} />
    )
  );
}

export function ImportScreen() {
  const { t } = useTranslation("calendar");
  const { documentPicker } = useAdapters();
  const upload = useSchoolFileImport();

  async function chooseFile() {
    const [file] = await documentPicker.pickDocuments({
      mimeTypes: ANY_FILE_TYPE,
      multiple: false,
    });
    if (file?.size > MAX_FILE_SIZE) {
      showToast(t("import.tooLarge", { size: formatFileSize(MAX_FILE_SIZE) }), "error");
    } else if (file) {
      upload.mutate(file);
    }
  }

  return (
    <Screen
      title={t("import.title")}
      footer={
        <SaveButton
          icon="document-attach"
          write={upload}
          label={t(upload.isIdle ? "import.choose" : "import.chooseAnother")}
          onPress={chooseFile}
        />
      }
    >
      <ConnectionBanner />
      <ImportOutcome upload={upload} />
      <Card tone="notes">
        <IconSquare icon="cloud-upload" tone="notes" size={44} />
        <Column gap="xs">
          <AppText variant="heading">{t("import.heading")}</AppText>
          <AppText color="textSecondary">{t("import.message")}</AppText>
        </Column>
      </Card>
      <SectionHeader title={t("import.kindsTitle")} />
      <ListGroup>
        {FILE_KINDS.map(({ kind, ...style }) => (
          <ListRow
            key={kind}
            {...style}
            title={t(`import.kinds.${kind}`)}
            subtitle={t(`import.kindDetails.${kind}`)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t("import.formats")}
      </AppText>
    </Screen>
  );
}
