import { i18n, NAMESPACES } from "./index";

/**
 * Returns the text to show for an error. A server error's `code` is looked up as `errors.<code>`
 * in every namespace, with `details` as the interpolation values; `message` is the fallback.
 */
export function getErrorMessage(error) {
  if (error?.isNetworkError) {
    return i18n.t("errors.network");
  }
  const isRefusal = error?.code && error.status >= 400 && error.status < 500;
  return i18n.t(`errors.${error?.code ?? "unknown"}`, {
    ns: NAMESPACES,
    replace: error?.details ?? {},
    defaultValue: isRefusal ? error.message : i18n.t("errors.unknown"),
  });
}
