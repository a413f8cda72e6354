import { useTranslation } from "react-i18next";

import { MAX_SUBMISSION_FILE_COUNT } from "../../domain/submissions";
import { getErrorMessage } from "../../i18n/errors";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { SectionHeader } from "../SectionHeader";
import { FileRow } from "./FileRows";

/** The pickers and chosen files of `draft`, which comes from `useSubmissionDraft`. */
export function SubmissionDraft({ draft, isResubmission }) {
  const { t } = useTranslation("assessments");
  const refusalMessages = [...new Set(draft.refusals.map(getErrorMessage))];
  const pickerProps = {
    grow: 1,
    variant: "tinted",
    tone: "school",
    disabled: draft.files.length >= MAX_SUBMISSION_FILE_COUNT || draft.isQueueing,
  };

  return (
    <>
      <SectionHeader title={t(isResubmission ? "draft.resubmitTitle" : "draft.title")} />
      {draft.files.length > 0 && (
        <ListGroup>
          {draft.files.map((file, index) => (
            <FileRow
              key={index}
              name={file.name}
              byteCount={file.size}
              trailing={
                <IconButton
                  isPlain
                  icon="close-circle"
                  color="textSecondary"
                  label={t("draft.remove", { name: file.name })}
                  onPress={() => draft.removeFile(file)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {refusalMessages.length > 0 && <Banner tone="danger" message={refusalMessages.join("\n")} />}
      <Row wrap>
        <Button
          {...pickerProps}
          icon="attach"
          label={t("draft.addFiles")}
          onPress={draft.pickDocuments}
        />
        <Button
          {...pickerProps}
          icon="images"
          label={t("draft.addPhotos")}
          isLoading={draft.isAddingPhotos}
          onPress={draft.pickPhotos}
        />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t("draft.limits")}
      </AppText>
    </>
  );
}
