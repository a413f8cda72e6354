import { i18n } from "../../i18n";
import { formatStudentClass, joinLabels } from "../school/labels";

const STATUSES = {
  signed_in: { icon: "checkmark-circle", tone: "success" },
  not_signed_in: { icon: "time", tone: "exam" },
  deactivated: { icon: "ban", tone: "neutral" },
};

export const STATUS_NAMES = Object.keys(STATUSES);

export function getStatusBadge({ isActive, mustChangePassword }) {
  const activeStatus = mustChangePassword ? "not_signed_in" : "signed_in";
  const status = isActive ? activeStatus : "deactivated";
  return { ...STATUSES[status], label: i18n.t(`accounts:status.${status}`) };
}

/** The class and number of a student or roster row, or "Staff". */
export function formatPosition(account) {
  if (account.role === "staff") return i18n.t("accounts:roles.staffMember");
  return joinLabels(account.department, formatStudentClass(account));
}

/** The position of `row`, after that of its `account` if it has one. */
export function formatPositionChange(account, row) {
  return [account, row].filter(Boolean).map(formatPosition).join(" → ");
}
