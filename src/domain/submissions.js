export const MAX_SUBMISSION_FILE_COUNT = 10;
const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

const EXTENSIONS_BY_KIND = {
  image: ["jpg", "jpeg", "png", "gif", "webp", "heic", "heif"],
  pdf: ["pdf"],
  document: ["hwp", "hwpx", "doc", "docx"],
  spreadsheet: ["xls", "xlsx"],
  presentation: ["ppt", "pptx"],
};

/** Returns a key of `EXTENSIONS_BY_KIND`, or undefined for a file that cannot be submitted. */
export function getFileKind(fileName) {
  return Object.keys(EXTENSIONS_BY_KIND).find((kind) =>
    EXTENSIONS_BY_KIND[kind].some((extension) => fileName.toLowerCase().endsWith(`.${extension}`)),
  );
}

function getRefusalCode(file, selectedCount) {
  if (!getFileKind(file.name)) return "submission_file_unsupported";
  if (file.size > MAX_FILE_BYTE_COUNT) return "submission_file_too_large";
  if (file.size === 0) return "submission_file_damaged";
  if (selectedCount >= MAX_SUBMISSION_FILE_COUNT) return "submission_too_many_files";
  return null;
}

/**
 * Adds the `pickedFiles` that the server would accept, so that a refusal comes before a long
 * upload. Each refusal has the shape and `code` of the server's error.
 */
export function addSubmissionFiles(selectedFiles, pickedFiles) {
  const files = [...selectedFiles];
  const refusals = [];
  for (const file of pickedFiles) {
    const code = getRefusalCode(file, files.length);
    if (code) refusals.push({ code, details: { fileName: file.name } });
    else files.push(file);
  }
  return { files, refusals };
}

export function getSubmissionStatus(submission) {
  if (!submission) return "missing";
  return submission.late ? "late" : "submitted";
}
