from bellnote.errors import ConflictError, NotFoundError, RateLimitedError


class QuizNotFoundError(NotFoundError):
    code = "quiz_not_found"
    message = "This quiz no longer exists."


class QuestionNotFoundError(NotFoundError):
    code = "question_not_found"
    message = "This question no longer exists."


class NoWeakStandardsError(ConflictError):
    code = "no_weak_standards"
    message = "No weak standards yet"


class NoWrongItemsError(ConflictError):
    code = "no_wrong_items"
    message = "There are no wrong answers to retry."


class QuizLimitReachedError(RateLimitedError):
    code = "quiz_limit_reached"
    message = "You have reached today's limit for new questions."
