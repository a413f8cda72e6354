from bellnote.errors import ConflictError


class ClubFullError(ConflictError):
    code = "club_full"
    message = "This club is full."


class ClubDeadlinePassedError(ConflictError):
    code = "club_deadline_passed"
    message = "The application deadline has passed."


class AlreadyAppliedError(ConflictError):
    code = "club_already_applied"
    message = "You have already applied to this club."


class CapacityBelowAcceptedError(ConflictError):
    code = "club_capacity_below_accepted"
    message = "The capacity cannot be less than the number of accepted students."
