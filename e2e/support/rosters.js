const FAMILY_NAMES = [..."김이박최정강조윤장임"];
const SYLLABLES = [..."민서도하지준예수시채"];

/** Returns CSV with `studentCount` distinctly named students, 30 to a class, 10 classes to a grade. */
export function buildRosterCsv(studentCount) {
  const lines = Array.from({ length: studentCount }, (_, index) => {
    const [hundreds, tens, ones] = String(index).padStart(3, "0");
    const name = FAMILY_NAMES[ones] + SYLLABLES[tens] + SYLLABLES[9 - hundreds];
    const classIndex = Math.floor(index / 30);
    return [Math.floor(classIndex / 10) + 1, (classIndex % 10) + 1, (index % 30) + 1, name];
  });
  return ["학생 명렬표", "학년,반,번호,이름", ...lines].join("\n");
}

export function chooseRosterFile(app, content) {
  return app.chooseFiles(app.getButton("accounts:import.chooseFile"), {
    name: "학생 명렬표.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
