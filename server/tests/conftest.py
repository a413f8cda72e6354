from collections.abc import AsyncIterator, Iterator
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from pydantic import SecretStr
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from bellnote.adapters import Adapters
from bellnote.ai.client import AiClient
from bellnote.auth.tokens import issue_token
from bellnote.config import Settings
from bellnote.database import Base, SessionFactory, create_pooled_engine, create_session_factory
from bellnote.events.broker import EventBroker
from bellnote.main import create_api
from bellnote.media import MediaStore
from bellnote.migrate import upgrade_database
from bellnote.schools.models import School
from bellnote.users.models import User
from dev.databases import connect_to_server, get_database_name, open_temporary_database
from dev.fake_ai import create_fake_ai_client
from dev.fake_mailer import FakeMailer
from tests import factories
from tests.fakes import FakeClock, FakeJobQueue
from tests.fixture_types import RunJobs, SignIn
from tests.used_account import UsedAccount, use_every_feature

BASE_URL = "http://bellnote.test"


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    """A new database, built by the migrations, on the server in BELLNOTE_DATABASE_URL."""
    with open_temporary_database("bellnote_test") as url:
        with connect_to_server(url) as connection:
            name = get_database_name(url)
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
async def engine(database_url: str) -> AsyncIterator[AsyncEngine]:
    engine = create_pooled_engine(database_url, pool_size=10)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine: AsyncEngine) -> AsyncIterator[SessionFactory]:
    """Tests commit for real, so every table is emptied afterwards."""
    yield create_session_factory(engine)
    tables = reversed(Base.metadata.sorted_tables)
    async with engine.begin() as connection:
        await connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))


@pytest.fixture
async def session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """A session separate from the requests'; `session.refresh(row)` reads their changes."""
    async with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("a-secret-key-that-only-the-tests-use"),
        public_url=BASE_URL,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock(datetime.now(UTC).replace(microsecond=0))


@pytest.fixture
def mailer() -> FakeMailer:
    return FakeMailer()


@pytest.fixture
def ai_client() -> AiClient:
    return create_fake_ai_client()


@pytest.fixture
def job_queue() -> FakeJobQueue:
    return FakeJobQueue()


@pytest.fixture
def media_store(settings: Settings) -> MediaStore:
    return MediaStore(settings.media_directory)


@pytest.fixture
def adapters(
    settings: Settings,
    clock: FakeClock,
    mailer: FakeMailer,
    ai_client: AiClient,
    media_store: MediaStore,
    job_queue: FakeJobQueue,
) -> Adapters:
    return Adapters(settings, clock, mailer, ai_client, media_store, job_queue)


@pytest.fixture(scope="session")
def api() -> FastAPI:
    """Built once, because compiling the routes takes longer than most tests."""
    return create_api()


@pytest.fixture
async def app(
    api: FastAPI, adapters: Adapters, session_factory: SessionFactory
) -> AsyncIterator[FastAPI]:
    api.state.adapters = adapters
    api.state.session_factory = session_factory
    api.state.event_broker = EventBroker(adapters.settings.database_url)
    yield api
    await api.state.event_broker.close()


@pytest.fixture
def client(app: FastAPI) -> AsyncClient:
    """The anonymous caller."""
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def sign_in(app: FastAPI, adapters: Adapters, session_factory: SessionFactory) -> SignIn:
    async def create_client(user: User) -> AsyncClient:
        async with session_factory.begin() as session:
            token = issue_token(session, adapters, user.id)
        headers = {"Authorization": f"Bearer {token}"}
        return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL, headers=headers)

    return create_client


@pytest.fixture
def run_jobs(
    adapters: Adapters, session_factory: SessionFactory, job_queue: FakeJobQueue
) -> RunJobs:
    return partial(job_queue.run_jobs, adapters, session_factory)


@pytest.fixture
async def school(session: AsyncSession) -> School:
    return await factories.create_school(session)


@pytest.fixture
async def student(session: AsyncSession) -> User:
    """A personal account without a school."""
    return await factories.create_personal_student(session)


@pytest.fixture
async def other_student(session: AsyncSession) -> User:
    return await factories.create_personal_student(session, display_name="Noah Lim")


@pytest.fixture
async def school_student(session: AsyncSession, school: School) -> User:
    """A school account in grade 2, class 3."""
    return await factories.create_school_student(session, school)


@pytest.fixture
async def staff(session: AsyncSession, school: School) -> User:
    return await factories.create_staff(session, school)


@pytest.fixture
async def student_client(sign_in: SignIn, student: User) -> AsyncClient:
    return await sign_in(student)


@pytest.fixture
async def other_student_client(sign_in: SignIn, other_student: User) -> AsyncClient:
    return await sign_in(other_student)


@pytest.fixture
async def school_student_client(sign_in: SignIn, school_student: User) -> AsyncClient:
    return await sign_in(school_student)


@pytest.fixture
async def staff_client(sign_in: SignIn, staff: User) -> AsyncClient:
    return await sign_in(staff)


@pytest.fixture
async def used_account(
    school_student: User,
    school_student_client: AsyncClient,
    staff: User,
    staff_client: AsyncClient,
    session: AsyncSession,
    run_jobs: RunJobs,
    clock: FakeClock,
) -> UsedAccount:
    return await use_every_feature(
        school_student, school_student_client, staff, staff_client, session, run_jobs, clock.now()
    )
