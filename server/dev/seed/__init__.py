from bellnote.adapters import Adapters
from bellnote.clock import get_school_date
from bellnote.database import open_session_factory
from bellnote.schools.models import School
from bellnote.users.models import Language
from dev.seed import (
    accounts,
    assessments,
    clubs,
    focus,
    meals,
    notes,
    notices,
    quizzes,
    reviews,
    schools,
    standards,
    timetable,
    tutor,
)
from dev.seed.context import SeedContext
from dev.seed.people import SCHOOL_PROFILES, create_seed_school, get_seed_school_id

# In dependency order.
FEATURE_SEEDS = [
    accounts,
    schools,
    timetable,
    meals,
    standards,
    notes,
    quizzes,
    reviews,
    tutor,
    focus,
    notices,
    assessments,
    clubs,
]


async def seed_database_once(adapters: Adapters) -> None:
    database_url = adapters.settings.database_url
    async with open_session_factory(database_url) as factory, factory() as session:
        if await session.get(School, get_seed_school_id(Language.KOREAN)):
            return
        now = adapters.clock.now()
        seed_schools = [
            await create_seed_school(session, profile, now) for profile in SCHOOL_PROFILES
        ]
        context = SeedContext(session, adapters, now, get_school_date(now), seed_schools)
        for feature_seed in FEATURE_SEEDS:
            await feature_seed.create_seed_data(context)
            await session.flush()
        await session.commit()
