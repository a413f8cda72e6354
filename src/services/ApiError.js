export const NETWORK_ERROR_CODE = "network_error";

/** Every failure of an API request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, details = null, retryAfterSeconds = null, cause }) {
    super(message, { cause });
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
    this.isNetworkError = code === NETWORK_ERROR_CODE;
  }
}
