import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../Button";

/** The button of a staff `write`: busy while it runs, and disabled without a connection. */
export function SaveButton({ write, label, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      tone="school"
      label={label ?? t("save")}
      disabled={!isOnline}
      isLoading={write.isPending}
      {...props}
    />
  );
}
