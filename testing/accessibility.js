const CHECKABLE_ROLES = ["checkbox", "radio", "switch"];

const isHidden = ({ props }) => props["aria-hidden"] || props.accessibilityElementsHidden;
const isPressable = ({ type, props }) => type === "View" && props.accessible && props.onClick;
const getRole = ({ props }) => props.role ?? props.accessibilityRole;

// CodeField replaces these digit boxes with a text field when a screen reader is on.
const isExempt = (node) => node.props.testID === "otp-input";

function getName(node) {
  if (typeof node === "string") return node;
  if (isHidden(node)) return "";
  const label = node.props["aria-label"] ?? node.props.accessibilityLabel;
  return label ?? (node.children ?? []).map(getName).join(" ").trim();
}

function findControlFault(node, isGrouped) {
  if (!getName(node)) return "has no name";
  if (isGrouped) return "is inside an accessible view, where VoiceOver cannot focus it";
  if (isPressable(node) && !getRole(node)) return "has no role";
  const isStateMissing =
    CHECKABLE_ROLES.includes(getRole(node)) && node.props.accessibilityState?.checked === undefined;
  return isStateMissing ? "has no checked state" : null;
}

/** Describes each control in `tree`, a result of `toJSON()`, that a screen reader cannot use. */
export function listAccessibilityFaults(tree, isGrouped = false) {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === "string" || isHidden(node) || isExempt(node)) return [];
    const isControl = node.type === "TextInput" || isPressable(node);
    const fault = isControl && findControlFault(node, isGrouped);
    // A Modal is a separate native window, so no ancestor groups its content.
    const areChildrenGrouped = node.type !== "Modal" && Boolean(isGrouped || node.props.accessible);
    return [
      ...(fault ? [`${getRole(node) ?? node.type} "${getName(node)}" ${fault}`] : []),
      ...listAccessibilityFaults(node.children, areChildrenGrouped),
    ];
  });
}

let renderedView = null;

/** Makes `view` the subject of `expectAccessibleControls`. */
export function recordRenderedView(view) {
  renderedView = view;
}

export function expectAccessibleControls() {
  const tree = renderedView?.toJSON();
  renderedView = null;
  expect(listAccessibilityFaults(tree)).toEqual([]);
}
