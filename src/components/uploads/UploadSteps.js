import { useTranslation } from "react-i18next";

import { getStepStatus, UPLOAD_STEPS } from "../../domain/uploadProgress";
import { Icon } from "../Icon";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

const STEP_ICONS = {
  done: { name: "checkmark-circle", color: "success" },
  running: { name: "sync-circle", color: "notes" },
  waiting: { name: "time", color: "neutral" },
  failed: { name: "alert-circle", color: "danger" },
  pending: { name: "ellipse-outline", color: "outline" },
};

export function UploadSteps({ progress }) {
  const { t } = useTranslation("uploads");

  function formatStepValue(step, status) {
    if (status === "done" && step === "reading")
      return t("pageCount", { count: progress.pageCount });
    if (status !== "running" || step === "questions") return t(`stepStatus.${status}`);
    if (step === "sending") return `${Math.round(progress.sentFraction * 100)}%`;
    return `${progress.finishedPageCount} / ${progress.pageCount}`;
  }

  return (
    <ListGroup>
      {UPLOAD_STEPS.map((step) => {
        const status = getStepStatus(progress, step);
        return (
          <ListRow
            key={step}
            accessible
            leading={<Icon size={24} {...STEP_ICONS[status]} />}
            title={t(`steps.${step}`)}
            value={formatStepValue(step, status)}
          />
        );
      })}
    </ListGroup>
  );
}
