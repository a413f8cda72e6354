"""Completes the two seed schools, and adds directory entries that have no timetable."""

from bellnote.schools.models import School
from bellnote.timetable.bells import SCHOOL_PERIOD_COUNT, estimate_bell_schedule
from bellnote.timetable.schemas import dump_periods
from bellnote.users.models import Language
from dev.seed.context import SeedContext

DIRECTORY_ENTRIES = [
    ("별솔중학교", "middle", "서울특별시 별솔구 은하수로 30"),
    ("별솔중학교", "middle", "부산광역시 물마루구 등대길 7"),
    ("별솔여자고등학교", "high", "대전광역시 들샘구 오솔길 101"),
    ("Maple Hill Middle School", "middle", "52 Maple Hill Road, Seoul"),
]


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        seed_school.school.level = "high"
        # The English school keeps its estimated bell times, so that both states can be seen.
        if seed_school.language == Language.KOREAN:
            periods = estimate_bell_schedule("high", SCHOOL_PERIOD_COUNT).periods
            seed_school.school.bell_schedule = dump_periods(periods)
    context.session.add_all(
        School(
            office_code="Z10", school_code=f"991000{index}", name=name, level=level, address=address
        )
        for index, (name, level, address) in enumerate(DIRECTORY_ENTRIES)
    )
