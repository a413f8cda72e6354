import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountBatches } from "../../hooks/accounts/useAccountBatches";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { previewRoster } from "../../services/accounts.service";
import { BatchResultScreen } from "./BatchResultScreen";
import { RosterPreviewScreen } from "./RosterPreviewScreen";
import { RosterSourceScreen } from "./RosterSourceScreen";

function RosterDraft({ onStart }) {
  const [text, setText] = useState("");
  const [preview, setPreview] = useState(null);
  const previewing = useMutation({ mutationFn: previewRoster, onSuccess: setPreview });
  useDiscardGuard(text !== "" || preview !== null);

  if (preview === null) {
    return <RosterSourceScreen text={text} onChangeText={setText} previewing={previewing} />;
  }
  return (
    <RosterPreviewScreen
      key={preview.academicYear}
      preview={preview}
      previewing={previewing}
      onBack={() => setPreview(null)}
      onStart={onStart}
    />
  );
}

export function RosterImportScreen() {
  const { t } = useTranslation("accounts");
  const run = useAccountBatches();

  if (run.status === "idle") return <RosterDraft onStart={run.start} />;
  return <BatchResultScreen title={t("import.title")} run={run} />;
}
