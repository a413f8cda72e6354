import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../../store/session.store";
import { GUTTER, SPACING, useTheme } from "../../theme";
import { AssessmentList } from "../assessments/AssessmentList";
import { ClubList } from "../clubs/ClubList";
import { NoticeList } from "../notices/NoticeList";
import { Screen } from "../Screen";
import { SegmentedControl } from "../SegmentedControl";
import { formatTarget, joinLabels } from "./labels";

const SECTION_LISTS = { notices: NoticeList, assessments: AssessmentList, clubs: ClubList };
const SECTIONS = Object.keys(SECTION_LISTS);

/** The route parameter `section` selects the sub-tab, so that Home and links can open one. */
export function SchoolScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const params = useLocalSearchParams();
  const section = SECTIONS.includes(params.section) ? params.section : "notices";
  const SectionList = SECTION_LISTS[section];
  // Segments stack at large text sizes, so they scroll with the list to leave it the height.
  const { isLargeText } = useTheme();
  const sectionControl = (
    <SegmentedControl
      label={t("tabs.school")}
      options={SECTIONS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={section}
      onChange={(value) => router.setParams({ section: value })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      icon="school"
      tone="school"
      title={t("tabs.school")}
      subtitle={joinLabels(user?.schoolName, user?.grade && formatTarget(user))}
    >
      {!isLargeText && <View style={styles.sections}>{sectionControl}</View>}
      <SectionList header={isLargeText ? sectionControl : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: SPACING.xs },
});
