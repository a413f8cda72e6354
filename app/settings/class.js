import { useTranslation } from "react-i18next";

import { Banner } from "../../src/components/Banner";
import { ListGroup } from "../../src/components/ListGroup";
import { ListRow } from "../../src/components/ListRow";
import { ClassScreen } from "../../src/components/onboarding/ClassScreen";
import { formatClass } from "../../src/components/onboarding/classText";
import { LeaveSchoolButton } from "../../src/components/onboarding/LeaveSchoolButton";
import { Screen } from "../../src/components/Screen";
import { closeWithSavedToast } from "../../src/components/timetable/closeWithSavedToast";
import { useCurrentUser } from "../../src/store/session.store";

export default function ClassSettingsScreen() {
  const { t } = useTranslation("onboarding");
  const user = useCurrentUser();
  const screenProps = { title: t("steps.class") };

  if (user.accountType === "school") {
    return (
      <Screen {...screenProps}>
        <ListGroup>
          <ListRow
            icon="school"
            tone="school"
            title={user.schoolName}
            subtitle={user.className && formatClass(user)}
          />
        </ListGroup>
        <Banner tone="school" message={t("class.managedBySchool")} />
      </Screen>
    );
  }
  return (
    <ClassScreen
      screenProps={screenProps}
      submitLabel={t("common:save")}
      onSaved={closeWithSavedToast}
    >
      {user.schoolId && <LeaveSchoolButton onLeft={closeWithSavedToast} />}
    </ClassScreen>
  );
}
