from datetime import timedelta

from bellnote.accounts.models import AccountAction, AccountLogEntry
from dev.seed.context import SeedContext


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        students = [seed_school.school_student, *seed_school.classmates]
        actions = [(student, AccountAction.CREATED, 21) for student in students]
        actions.append((seed_school.classmates[0], AccountAction.PASSWORD_RESET, 6))
        context.session.add_all(
            AccountLogEntry(
                user_id=student.id,
                actor_id=seed_school.teacher.id,
                action=action,
                created_at=context.now - timedelta(days=age_in_days),
            )
            for student, action, age_in_days in actions
        )
