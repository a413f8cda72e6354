import { getAdapters } from "../device/adapterRegistry";
import { ApiError } from "./ApiError";

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/**
 * Returns the axios options of a multipart request. Fields that are null or undefined are omitted.
 * @param {{fields?: object, files: object[], fileField?: string}} parts picked or stored files
 */
export async function createMultipartConfig({ fields = {}, files, fileField = "files" }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  for (const file of files) {
    const part = await getAdapters().files.createFormPart(file);
    if (part === null) {
      throw new ApiError({ code: "file_missing", message: "A selected file no longer exists" });
    }
    form.append(fileField, part);
  }
  return {
    data: form,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
