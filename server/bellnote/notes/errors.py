from bellnote.errors import NotFoundError


class NoteNotFoundError(NotFoundError):
    code = "note_not_found"
    message = "This note is no longer in your library."


class NoteNotSharedError(NotFoundError):
    code = "note_not_shared"
    message = "This note is no longer shared"
