import fieldConstraints from "../services/fieldConstraints.json";

// Checking the server's limits here spares the student a refused transfer.
const constraints = fieldConstraints.UploadCreate;
export const MAX_PAGE_COUNT = constraints.files.maxItems;
export const MAX_SUBJECT_LENGTH = constraints.subject.maxLength;
const MAX_UPLOAD_BYTES = constraints.files["x-maxBytes"];

export const PDF_MIME_TYPE = "application/pdf";

export function isPhoto(file) {
  return file.mimeType.startsWith("image/");
}

/** Returns the error code that refuses adding `file` to `files`, or null. */
export function getRefusalCode(files, file) {
  if (/\.hwpx?$/i.test(file.name)) return "hwp_unsupported";
  if (files.length >= MAX_PAGE_COUNT) return "too_many_pages";
  const byteCount = [...files, file].reduce((total, { size }) => total + (size ?? 0), 0);
  return byteCount > MAX_UPLOAD_BYTES ? "upload_too_large" : null;
}

export function moveItem(items, fromIndex, toIndex) {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}
