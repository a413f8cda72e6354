from bellnote.errors import ConflictError, ForbiddenError, InvalidRequestError, NotFoundError


class AccountNotFoundError(NotFoundError):
    code = "account_not_found"
    message = "This account does not exist."


class OwnAccountError(ForbiddenError):
    code = "own_account"
    message = "Ask a colleague to do this for your own account."


class LoginIdTakenError(ConflictError):
    code = "login_id_taken"
    message = "This login ID is already in use."


class StudentNumberTakenError(ConflictError):
    code = "student_number_taken"
    message = "Another student in this class has that number."


class StudentExistsError(ConflictError):
    code = "student_exists"
    message = "This class already has a student with that name. Enter a number to add another."


class UnreadableRosterError(InvalidRequestError):
    code = "roster_unreadable"
    message = "The file could not be read. Save it as XLSX or CSV without a password."


class EmptyRosterError(InvalidRequestError):
    code = "roster_empty"
    message = "No students were found. The list needs a name column."


class RosterTooLargeError(InvalidRequestError):
    code = "roster_too_large"
    message = "The list is too long. Import one grade at a time."


class RepeatedRosterColumnsError(InvalidRequestError):
    code = "roster_repeated_columns"
    message = "A column heading is repeated. Keep one name, grade, class and number per row."
