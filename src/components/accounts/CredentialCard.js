import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useCredentialExport } from "../../hooks/accounts/useCredentialExport";
import { i18n } from "../../i18n";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { joinLabels } from "../school/labels";
import { formatPosition } from "./labels";

function listFields({ account, temporaryPassword }) {
  return [
    { label: i18n.t("accounts:fields.loginId"), value: account.loginId },
    { label: i18n.t("accounts:fields.password"), value: temporaryPassword },
  ];
}

export async function copyCredential(credential) {
  const lines = listFields(credential).map(({ label, value }) => `${label}: ${value}`);
  await Clipboard.setStringAsync(lines.join("\n"));
  showToast(i18n.t("accounts:slips.copied"));
}

/** One account's login ID and temporary password, shown once. */
export function CredentialCard({ credential }) {
  const { t } = useTranslation("accounts");
  const { printing } = useCredentialExport([credential]);
  const { account } = credential;

  return (
    <Card tone="school">
      <AppText role="alert" variant="label" color="school">
        {joinLabels(account.displayName, formatPosition(account))}
      </AppText>
      {listFields(credential).map(({ label, value }) => (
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
          onPress={() => copyCredential(credential)}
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
