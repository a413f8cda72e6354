import { i18n } from "../../i18n";

export function formatClass({ grade, className, department }) {
  const classText = i18n.t("onboarding:class.summary", { grade, className });
  return department ? `${department} ${classText}` : classText;
}

/** Returns the user's school and class in one line, or null without a school. */
export function formatSchoolAndClass(user) {
  if (!user?.schoolName) {
    return null;
  }
  return user.className
    ? `${user.schoolName} ${formatClass({ ...user, department: null })}`
    : user.schoolName;
}
