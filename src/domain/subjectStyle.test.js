import { SUBJECT_HUE_NAMES } from "../theme/colors";
import { chooseHueName, getSubjectKey, isActivity } from "./subjectStyle";

test("a subject takes its customary hue when that hue is unused", () => {
  expect(chooseHueName("생명과학", ["blue"], SUBJECT_HUE_NAMES)).toBe("green");
});

test("subjects have distinct hues until the hues run out", () => {
  const usedHueNames = [];

  for (const index of SUBJECT_HUE_NAMES.keys()) {
    usedHueNames.push(chooseHueName(`수학 ${index}`, usedHueNames, SUBJECT_HUE_NAMES));
  }

  expect(new Set(usedHueNames).size).toBe(SUBJECT_HUE_NAMES.length);
});

test("activities share the neutral hue", () => {
  expect(chooseHueName("진로활동", ["slate"], SUBJECT_HUE_NAMES)).toBe("slate");
});

test("spacing and Roman numeral characters do not change a subject's key", () => {
  expect(getSubjectKey("영어 Ⅰ")).toBe(getSubjectKey("영어I"));
});

test.each(["진로와 직업", "자율주행 기초"])("the subject %s is not an activity", (subject) => {
  expect(isActivity(subject)).toBe(false);
});
