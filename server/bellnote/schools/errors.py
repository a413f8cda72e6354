from bellnote.errors import ForbiddenError, InvalidRequestError, NotFoundError


class SchoolNotFoundError(NotFoundError):
    code = "school_not_found"
    message = "This school does not exist."


class ClassManagedBySchoolError(ForbiddenError):
    code = "class_managed_by_school"
    message = "Ask your teacher to change the class of a school account."


class DepartmentRequiredError(InvalidRequestError):
    code = "department_required"
    message = "Several departments have a class with this name. Choose your department."
