import { addSubmissionFiles } from "./submissions";

const MAX_BYTE_COUNT = 50 * 1024 * 1024;
const REPORT = { name: "보고서.HWPX", size: MAX_BYTE_COUNT };

test.each([
  [{ name: "game.exe", size: 1 }, "submission_file_unsupported"],
  [{ name: "scan.pdf", size: MAX_BYTE_COUNT + 1 }, "submission_file_too_large"],
  [{ name: "blank.docx", size: 0 }, "submission_file_damaged"],
])("refuses %j and keeps the other picked file", (file, code) => {
  expect(addSubmissionFiles([], [file, REPORT])).toEqual({
    files: [REPORT],
    refusals: [{ code, details: { fileName: file.name } }],
  });
});

test("refuses the eleventh file", () => {
  const { files, refusals } = addSubmissionFiles(Array(9).fill(REPORT), [REPORT, REPORT]);

  expect(files).toHaveLength(10);
  expect(refusals.map(({ code }) => code)).toEqual(["submission_too_many_files"]);
});

test("accepts a photo whose size the picker does not report", () => {
  expect(addSubmissionFiles([], [{ name: "IMG_1.heic" }]).files).toHaveLength(1);
});
