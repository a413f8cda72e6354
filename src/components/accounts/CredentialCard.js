import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useCredentialExport } from "../../hooks/accounts/useCredentialExport";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { joinLabels } from "../school/labels";
import { formatPosition } from "./labels";

/** One account's login ID and temporary password, shown once. */
export function CredentialCard({ credential }) {
  const { t } = useTranslation("accounts");
  const { printing } = useCredentialExport([credential]);
  const { account, temporaryPassword } = credential;
  const fields = [
    { label: t("fields.loginId"), value: account.loginId },
    { label: t("fields.password"), value: temporaryPassword },
  ];

  async function copyCredential() {
    await Clipboard.setStringAsync(
      fields.map(({ label, value }) => `${label}: ${value}`).join("\n"),
    );
    showToast(t("slips.copied"));
  }

  return (
    <Card tone="school">
      <AppText role="alert" variant="label" color="school">
        {joinLabels(account.displayName, formatPosition(account))}
      </AppText>
      {fields.map(({ label, value }) => (
        <Column key={label}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable variant="figure" maxScale={1.2} isTabular>
            {value}
          </AppText>
        </Column>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t("slips.shownOnce")}
      </AppText>
      <Row wrap>
        <Button
          grow
          variant="outline"
          tone="school"
          icon="copy"
          label={t("slips.copy")}
          onPress={copyCredential}
        />
        <Button
          grow
          tone="school"
          icon="print"
          label={t("slips.printOne")}
          isLoading={printing.isPending}
          onPress={() => printing.mutate()}
        />
      </Row>
    </Card>
  );
}
