/**
 * An audience is a list of targets. An empty list is the whole school, and null is a form's
 * "nothing chosen yet".
 * @typedef {{grade: number, className: ?string, department: ?string}} AudienceTarget
 */

function includesTarget(target, other) {
  return (
    target.grade === other.grade &&
    [null, other.className].includes(target.className) &&
    [null, other.department].includes(target.department)
  );
}

export function isTargetSelected(audience, target) {
  return (audience ?? []).some(
    (selected) => includesTarget(selected, target) && includesTarget(target, selected),
  );
}

/** Adds or removes `target`. Choosing a grade replaces its classes, and a class its grade. */
export function toggleTarget(audience, target) {
  const unrelatedTargets = (audience ?? []).filter(
    (selected) => !includesTarget(selected, target) && !includesTarget(target, selected),
  );
  if (!isTargetSelected(audience, target)) {
    return [...unrelatedTargets, target].sort(compareTargets);
  }
  // Clearing the last target must not silently address the whole school.
  return unrelatedTargets.length > 0 ? unrelatedTargets : null;
}

export function countAudienceStudents(audience, classes) {
  const isIncluded = (schoolClass) =>
    audience.length === 0 || audience.some((target) => includesTarget(target, schoolClass));
  return classes.filter(isIncluded).reduce((total, { studentCount }) => total + studentCount, 0);
}

function compareTargets(first, second) {
  return (
    first.grade - second.grade ||
    (first.className ?? "").padStart(2).localeCompare((second.className ?? "").padStart(2))
  );
}
