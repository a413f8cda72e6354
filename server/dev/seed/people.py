"""The two invented schools and their accounts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.auth.passwords import hash_password
from bellnote.clock import get_academic_year, get_school_date
from bellnote.schools.models import School
from bellnote.users.models import AccountType, Language, Role, User
from dev.seed.context import SeedSchool

SEED_PASSWORD = "bellnote-dev"
SEED_GRADE = 2
SEED_CLASS_NAME = "3"
LOGIN_KEYS = [
    f"{language}-{kind}" for language in Language for kind in ("personal", "student", "teacher")
]
# Every fourth classmate still has a temporary password.
UNUSED_ACCOUNT_INTERVAL = 4


@dataclass(frozen=True)
class SchoolProfile:
    language: Language
    school_code: str
    name: str
    address: str
    personal_student_name: str
    school_student_name: str
    teacher_name: str
    classmate_names: str


SCHOOL_PROFILES = [
    SchoolProfile(
        language=Language.KOREAN,
        school_code="9900001",
        name="별솔고등학교",
        address="서울특별시 별솔구 은하수로 12",
        personal_student_name="김서연",
        school_student_name="강도윤",
        teacher_name="박지현",
        classmate_names="김민준,김하은,노지우,박서준,배수아,서예준,송채원,윤시우,이지안,정하린,최유찬",
    ),
    SchoolProfile(
        language=Language.ENGLISH,
        school_code="9900002",
        name="Maple Hill High School",
        address="48 Maple Hill Road, Seoul",
        personal_student_name="Mina Lee",
        school_student_name="Daniel Ahn",
        teacher_name="Grace Park",
        classmate_names=(
            "Chloe Bae,Ethan Choi,Hannah Do,Isaac Han,Julia Hong,Kevin Jang,Leah Kwon,Noah Lim,"
            "Olivia Moon,Ryan Seo,Sophie Yoon"
        ),
    ),
]


def get_seed_id(key: str) -> UUID:
    """Return the same ID for `key` in every dev database."""
    return uuid5(NAMESPACE_URL, f"bellnote://seed/{key}")


def get_seed_school_id(language: Language) -> UUID:
    return get_seed_id(f"{language}-school")


async def create_seed_school(
    session: AsyncSession, profile: SchoolProfile, now: datetime
) -> SeedSchool:
    language = profile.language
    school = School(
        id=get_seed_school_id(language),
        office_code="Z10",
        school_code=profile.school_code,
        name=profile.name,
        address=profile.address,
    )
    session.add(school)
    await session.flush()
    password_hash = await hash_password(SEED_PASSWORD)

    def build_user(kind: str, name: str, role: Role = Role.STUDENT) -> User:
        key = f"{language}-{kind}"
        user = User(
            id=get_seed_id(key),
            role=role,
            display_name=name,
            language=language,
            school_id=school.id,
            last_sign_in_at=now - timedelta(days=1),
            onboarding_completed=True,
        )
        if kind == "personal":
            user.account_type = AccountType.PERSONAL
            user.email = f"{key}@example.com"
        else:
            user.account_type = AccountType.SCHOOL
            user.login_id = key
            user.password_hash = password_hash
        if role == Role.STUDENT:
            user.academic_year = get_academic_year(get_school_date(now))
            user.grade = SEED_GRADE
            user.class_name = SEED_CLASS_NAME
        return user

    personal_student = build_user("personal", profile.personal_student_name)
    teacher = build_user("teacher", profile.teacher_name, Role.STAFF)
    school_student = build_user("student", profile.school_student_name)
    school_student.student_number = 1
    classmates = []
    for student_number, name in enumerate(profile.classmate_names.split(","), start=2):
        classmate = build_user(f"student{student_number}", name)
        classmate.student_number = student_number
        if student_number % UNUSED_ACCOUNT_INTERVAL == 0:
            classmate.must_change_password = True
            classmate.last_sign_in_at = None
        classmates.append(classmate)
    session.add_all([personal_student, teacher, school_student, *classmates])
    await session.flush()
    return SeedSchool(language, school, personal_student, school_student, teacher, classmates)
