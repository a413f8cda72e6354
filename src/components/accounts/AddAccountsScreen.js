import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createStudentAccount } from "../../services/accounts.service";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { StaffFormSheet, StudentFormSheet } from "./AccountForms";
import { CredentialCard } from "./CredentialCard";

export function AddAccountsScreen() {
  const { t } = useTranslation("accounts");
  const [formRole, setFormRole] = useState(null);
  const [credentials, setCredentials] = useState([]);
  const formProps = {
    submitLabel: t("add.submit"),
    onClose: () => setFormRole(null),
    onSaved(credential) {
      setFormRole(null);
      setCredentials([credential, ...credentials]);
    },
  };

  return (
    <Screen title={t("editor.createTitle")}>
      <ConnectionBanner />
      <ListGroup>
        <ListRow
          icon="list"
          tone="school"
          title={t("import.title")}
          subtitle={t("add.listDescription")}
          onPress={() => router[credentials.length ? "push" : "replace"]("/staff/accounts/import")}
        />
        <ListRow
          icon="person-add"
          tone="timetable"
          title={t("add.student")}
          subtitle={t("add.studentDescription")}
          onPress={() => setFormRole("student")}
        />
        <ListRow
          icon="briefcase"
          tone="notes"
          title={t("add.staff")}
          subtitle={t("add.staffDescription")}
          onPress={() => setFormRole("staff")}
        />
      </ListGroup>
      {credentials.map((credential) => (
        <CredentialCard key={credential.account.id} credential={credential} />
      ))}
      {formRole === "student" && (
        <StudentFormSheet title={t("add.student")} save={createStudentAccount} {...formProps} />
      )}
      {formRole === "staff" && <StaffFormSheet title={t("add.staff")} {...formProps} />}
    </Screen>
  );
}
