from datetime import timedelta

from bellnote.focus.models import FocusSession
from dev.seed.context import SeedContext

# Hours before now, planned minutes and elapsed minutes.
PAST_SESSIONS = [
    (2, 25, 25),
    (14, 50, 50),
    (16, 50, 18),
    (38, 90, 90),
    (62, 25, 25),
    (63, 25, 25),
    (86, 50, 50),
    (110, 120, 74),
    (134, 50, 50),
]


async def create_seed_data(context: SeedContext) -> None:
    students = [student for school in context.schools for student in school.students]
    for student in students:
        for hours_ago, planned_min, elapsed_min in PAST_SESSIONS:
            start = context.now - timedelta(hours=hours_ago)
            ended_at = start + timedelta(minutes=elapsed_min)
            context.session.add(
                FocusSession(
                    user_id=student.id, start=start, planned_min=planned_min, ended_at=ended_at
                )
            )
