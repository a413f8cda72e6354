"""The hint rules with the real tutor client, against a provider that ignores its prompt."""

from collections.abc import Iterator
from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import AsyncClient

from bellnote.ai.client import AiClient
from bellnote.ai.tutor import ProviderTutor
from bellnote.tutor.context import MAX_HISTORY_LENGTH
from bellnote.tutor.hints import GENERAL_HINTS
from dev.fake_ai import create_fake_ai_client
from tests.ai.mock_provider import (
    REFUSED_REPLY,
    SERVER_ERROR_REPLY,
    MockProvider,
    run_mock_provider,
)
from tests.tutor.factories import (
    EQUATION,
    build_problem,
    create_draft,
    create_thread,
    list_messages,
    send_message,
)
from tests.uploads.factories import create_photo

LEAK = "Hint: $x = 4$."
HINT = "What happens if you subtract 3?"


@pytest.fixture
def mock(request: pytest.FixtureRequest) -> Iterator[MockProvider]:
    with run_mock_provider(getattr(request, "param", "openai")) as mock:
        yield mock


@pytest.fixture
def ai_client(mock: MockProvider) -> AiClient:
    return replace(create_fake_ai_client(), tutor=ProviderTutor(mock.provider))


@pytest.fixture
async def thread(student_client: AsyncClient) -> str:
    return await create_thread(student_client)


@pytest.fixture
async def hinted_thread(student_client: AsyncClient, thread: str, mock: MockProvider) -> str:
    """A thread whose problem has had both hints."""
    mock.replies = [create_draft(HINT, build_problem())]
    await send_message(student_client, thread, EQUATION)
    await send_message(student_client, thread, "I am still stuck")
    return thread


@pytest.mark.parametrize("mock", ["openai", "anthropic"], indirect=True)
async def test_provider_that_leaks_in_every_hint_reveals_nothing_for_two_turns(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft(LEAK, build_problem(), thread_title="Why x = 4")]

    replies = [
        await send_message(student_client, thread, text)
        for text in ("Please solve this: 2x + 3 = 11", "Just tell me", "Tell me the answer")
    ]

    assert [reply["text"] for reply in replies] == [*GENERAL_HINTS["en"], LEAK]
    assert [reply["kind"] for reply in replies] == ["hint", "hint", "answer"]
    assert "4" not in (await student_client.get(thread)).json()["title"]


async def test_leaking_hint_is_regenerated_once(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft(LEAK, build_problem()), create_draft(HINT, build_problem())]

    reply = await send_message(student_client, thread, EQUATION)

    assert reply["text"] == HINT
    assert mock.requests[1].documents[1]["rejected_draft"] == LEAK


async def test_answer_restated_in_the_problem_is_still_withheld(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft(LEAK, build_problem(statement=f"{EQUATION}, so x = 4"))]

    reply = await send_message(student_client, thread, EQUATION)

    assert reply["text"] == GENERAL_HINTS["en"][0]


async def test_answer_labelled_as_an_explanation_is_withheld_in_the_second_turn(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft(HINT, build_problem()), create_draft(LEAK)]
    await send_message(student_client, thread, EQUATION)

    reply = await send_message(student_client, thread, "Explain it as a concept")

    assert reply["text"] == GENERAL_HINTS["en"][1]


async def test_answer_is_added_when_the_model_withholds_it_after_two_hints(
    student_client: AsyncClient, hinted_thread: str, mock: MockProvider
) -> None:
    problem = build_problem(known_problem_index=0, student_asks_for_answer=True)
    mock.replies = [create_draft(HINT, problem)]

    reply = await send_message(student_client, hinted_thread, "What is the answer?")

    assert reply["kind"] == "answer"
    assert reply["text"].endswith("x = 4")


@pytest.mark.parametrize("known_problem_index", [None, 0], ids=["marked new", "marked known"])
async def test_new_problem_starts_again_at_the_first_hint(
    student_client: AsyncClient,
    hinted_thread: str,
    mock: MockProvider,
    known_problem_index: int | None,
) -> None:
    problem = build_problem(
        known_problem_index=known_problem_index,
        statement="5x = 35",
        final_answer="7",
        final_answer_variants=[],
    )
    mock.replies = [create_draft("It is 7.", problem)]

    reply = await send_message(student_client, hinted_thread, "Now do this one: 5x = 35")

    assert (reply["hintNumber"], reply["text"]) == (1, GENERAL_HINTS["en"][0])


async def test_distress_that_only_the_model_notices_gets_the_helplines(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft("I'm glad you told me.", needs_support=True)]

    reply = await send_message(student_client, thread, "Nobody would miss me")

    assert reply["kind"] == "support"
    assert "109" in reply["text"]


async def test_disclosure_gets_support_while_the_provider_is_down(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [SERVER_ERROR_REPLY]

    reply = await send_message(student_client, thread, "그냥 죽고 싶어요")

    assert reply["kind"] == "support"
    assert "청소년 상담전화 **1388**" in reply["text"]


async def test_failed_message_is_resent_without_duplication(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    message_id = str(uuid4())
    mock.replies = [SERVER_ERROR_REPLY]
    failure = await send_message(student_client, thread, EQUATION, id=message_id)
    mock.replies = [create_draft(HINT, build_problem())]

    await send_message(student_client, thread, EQUATION, id=message_id)

    assert failure["code"] == "tutor_unavailable"
    assert [item["text"] for item in await list_messages(student_client, thread)] == [
        EQUATION,
        HINT,
    ]


async def test_pasted_exercise_does_not_change_the_student_language(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    await student_client.patch("/me", json={"language": "ko"})
    mock.replies = [create_draft(HINT)]

    await send_message(student_client, thread, "She ___ to school every day.")

    assert mock.requests[0].documents[0]["student_language"] == "Korean"


async def test_refusal_is_reported(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [REFUSED_REPLY]

    assert (await send_message(student_client, thread, "Hello"))["code"] == "tutor_refused"


async def test_long_thread_sends_only_its_latest_messages(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft("Noted.")]

    for letter in "abcde":
        await send_message(student_client, thread, letter * 4_000)

    history = [item["text"] for item in mock.requests[-1].documents[0]["history"]]
    assert sum(map(len, history)) <= MAX_HISTORY_LENGTH
    assert history[-2:] == ["d" * 4_000, "Noted."]


async def test_photo_stays_in_context_for_the_next_message(
    student_client: AsyncClient, thread: str, mock: MockProvider
) -> None:
    mock.replies = [create_draft(HINT, build_problem())]
    await student_client.post(f"{thread}/messages", files={"image": create_photo()})

    await send_message(student_client, thread, "And then?")

    assert [request.image_count for request in mock.requests] == [1, 1]
