from bellnote.errors import (
    ConflictError,
    InvalidRequestError,
    RateLimitedError,
    ServiceUnavailableError,
)


class EmptyMessageError(InvalidRequestError):
    code = "tutor_message_empty"
    message = "Write a question or add a photo."


class PhotoRequiredError(InvalidRequestError):
    code = "tutor_photo_unsupported"
    message = "Only a JPEG, PNG, WebP or HEIC photo can be sent to the tutor."


class TutorRefusedError(InvalidRequestError):
    code = "tutor_refused"
    message = "The tutor cannot answer this. If something is troubling you, call 1388 at any time."


class TutorUnavailableError(ServiceUnavailableError):
    code = "tutor_unavailable"
    message = "The tutor cannot answer right now. Please send your message again."


class DailyMessageLimitError(RateLimitedError):
    code = "tutor_daily_limit_reached"
    message = "You have reached today's limit of tutor messages."


class ChatIdConflictError(ConflictError):
    code = "tutor_id_conflict"
    message = "This message cannot be sent. Please write it again."
