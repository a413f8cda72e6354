import { ActivityIndicator } from "react-native";

import { getFileKind } from "../../domain/submissions";
import { useShareApiFile } from "../../hooks/assessments/useShareApiFile";
import { formatFileSize } from "../../i18n/format";
import { getSubmissionDownload } from "../../services/assessments.service";
import { useTheme } from "../../theme";
import { Icon } from "../Icon";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

const FILE_STYLES = {
  image: { icon: "image", tone: "tutor" },
  pdf: { icon: "document-text", tone: "notes" },
  document: { icon: "document-text", tone: "brand" },
  spreadsheet: { icon: "grid", tone: "success" },
  presentation: { icon: "easel", tone: "exam" },
};

export function FileRow({ name, byteCount, ...props }) {
  return (
    <ListRow
      title={name}
      subtitle={byteCount && formatFileSize(byteCount)}
      leading={<IconSquare isTinted {...FILE_STYLES[getFileKind(name)]} />}
      {...props}
    />
  );
}

/** The files that the server holds. A tap downloads one and opens it. */
export function SubmittedFiles({ files }) {
  const { colors } = useTheme();
  const sharing = useShareApiFile();

  function renderFile(file) {
    const download = getSubmissionDownload(file);
    const isDownloading = sharing.isPending && sharing.variables.path === download.path;
    const trailing = isDownloading ? (
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
    ) : (
      <Icon name="download-outline" color="school" />
    );
    return (
      <FileRow
        key={file.id}
        name={file.name}
        byteCount={file.byteCount}
        trailing={trailing}
        aria-busy={isDownloading}
        disabled={sharing.isPending}
        onPress={() => sharing.mutate(download)}
      />
    );
  }

  return <ListGroup>{files.map(renderFile)}</ListGroup>;
}
