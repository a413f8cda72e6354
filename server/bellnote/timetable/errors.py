from bellnote.errors import ConflictError, InvalidRequestError


class InvalidDateRangeError(InvalidRequestError):
    code = "invalid_date_range"


class ElectiveLimitError(ConflictError):
    code = "elective_limit_reached"
    message = "You have too many electives. Delete one first."
