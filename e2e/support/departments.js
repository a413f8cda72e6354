const DEPARTMENTS = {
  ko: ["호텔조리과", "스마트전기전자과"],
  en: ["Culinary Arts", "Electronics"],
};

/** Makes the school's class list hold one class per department under `grade` and `className`. */
export function stubDepartments(app, { grade, className }) {
  const items = DEPARTMENTS[app.language].map((department) => ({ grade, className, department }));
  return app.stubApi("/schools/*/classes", { items, gradeCount: 3 });
}
