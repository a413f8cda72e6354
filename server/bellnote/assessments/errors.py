from bellnote.errors import ConflictError, InvalidRequestError, PayloadTooLargeError


class TooManySubmissionFilesError(InvalidRequestError):
    code = "submission_too_many_files"
    message = "You can submit up to 10 files."


class SubmissionFileTooLargeError(PayloadTooLargeError):
    code = "submission_file_too_large"
    message = "Each file can be up to 50 MB."


class UnsupportedSubmissionFileError(InvalidRequestError):
    code = "submission_file_unsupported"
    message = "You can submit PDF, image, HWP, HWPX and Office files."


class DamagedSubmissionFileError(InvalidRequestError):
    code = "submission_file_damaged"
    message = "The file is empty or damaged. Save it again and retry."


class ResubmissionClosedError(ConflictError):
    code = "resubmission_closed"
    message = "The deadline has passed, so your submission can no longer be replaced."


class NoSubmissionsError(ConflictError):
    code = "no_submissions"
    message = "Nobody has submitted yet."
