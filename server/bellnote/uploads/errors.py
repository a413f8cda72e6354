from bellnote.errors import (
    ConflictError,
    InvalidRequestError,
    PayloadTooLargeError,
    RateLimitedError,
)


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"
    message = "A photo can be at most 10 MB."


class ImageTooManyPixelsError(InvalidRequestError):
    code = "image_too_many_pixels"
    message = "A photo, or an image in a PDF, has too high a resolution. Use a smaller one."


class TooManyPagesError(InvalidRequestError):
    code = "too_many_pages"
    message = "An upload can have at most 30 pages."


class PdfPasswordProtectedError(InvalidRequestError):
    code = "pdf_password_protected"
    message = "This PDF is password-protected. Save a copy without the password."


class FileDamagedError(InvalidRequestError):
    code = "file_damaged"
    message = "This file is damaged and cannot be opened."


class FileTypeUnsupportedError(InvalidRequestError):
    code = "file_type_unsupported"
    message = "Only PDFs and JPEG, PNG, WebP or HEIC photos can be uploaded."


class HwpUnsupportedError(InvalidRequestError):
    code = "hwp_unsupported"
    message = "HWP files cannot be read. Save the document as a PDF and upload that."


class DailyUploadLimitError(RateLimitedError):
    # After a 429 the app would send the files again, although the limit lasts for hours.
    status_code = ConflictError.status_code
    code = "daily_upload_limit_reached"
    message = "You have reached today's upload limit. Please try again tomorrow."


class UploadIdConflictError(ConflictError):
    code = "upload_id_conflict"
    message = "This upload cannot be sent. Please start it again."


class UploadAlreadyDoneError(ConflictError):
    code = "upload_already_done"
    message = "The note is already finished."
