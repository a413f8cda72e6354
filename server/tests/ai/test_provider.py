import pytest
from pydantic import BaseModel

from bellnote.ai.errors import (
    AiError,
    AiInvalidOutputError,
    AiRefusedError,
    AiRequestRejectedError,
    AiTruncatedOutputError,
    AiUnavailableError,
)
from bellnote.ai.schemas import RequiredText
from tests.ai.mock_provider import (
    INVALID_REPLY,
    RATE_LIMITED_REPLY,
    REFUSED_REPLY,
    SERVER_ERROR_REPLY,
    STALLED_REPLY,
    TRUNCATED_REPLY,
    MockProvider,
    Reply,
    create_reply,
)


class Summary(BaseModel):
    text: RequiredText


VALID_REPLY = create_reply({"text": "광합성"})


async def run_prompt(mock: MockProvider, timeout_seconds: float = 60) -> Summary:
    return await mock.provider.run_prompt(
        "note_outline",
        [{"page": 1}],
        Summary,
        timeout_seconds=timeout_seconds,
        max_output_tokens=100,
    )


async def test_valid_output_is_parsed(mock_provider: MockProvider) -> None:
    mock_provider.replies = [VALID_REPLY]

    assert await run_prompt(mock_provider) == Summary(text="광합성")


async def test_nul_is_removed_from_output(mock_provider: MockProvider) -> None:
    mock_provider.replies = [create_reply({"text": "광\x00합성"})]

    assert await run_prompt(mock_provider) == Summary(text="광합성")


@pytest.mark.parametrize("first_reply", [INVALID_REPLY, RATE_LIMITED_REPLY, SERVER_ERROR_REPLY])
async def test_one_bad_reply_is_retried(mock_provider: MockProvider, first_reply: Reply) -> None:
    mock_provider.replies = [first_reply, VALID_REPLY]

    assert await run_prompt(mock_provider) == Summary(text="광합성")


async def test_invalid_output_fails_after_one_retry(mock_provider: MockProvider) -> None:
    mock_provider.replies = [INVALID_REPLY, INVALID_REPLY, VALID_REPLY]

    with pytest.raises(AiInvalidOutputError):
        await run_prompt(mock_provider)

    assert len(mock_provider.requests) == 2


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (TRUNCATED_REPLY, AiTruncatedOutputError),
        (REFUSED_REPLY, AiRefusedError),
        (Reply('{"text": "광', finish="refused"), AiRefusedError),
        (RATE_LIMITED_REPLY, AiUnavailableError),
        (SERVER_ERROR_REPLY, AiUnavailableError),
        (Reply(status=401), AiRequestRejectedError),
    ],
)
async def test_persistent_failure_raises_its_error_type(
    mock_provider: MockProvider, reply: Reply, expected_error: type[AiError]
) -> None:
    mock_provider.replies = [reply]

    with pytest.raises(expected_error):
        await run_prompt(mock_provider)


async def test_stalled_provider_times_out(mock_provider: MockProvider) -> None:
    mock_provider.replies = [STALLED_REPLY]

    with pytest.raises(AiUnavailableError, match="timeout_seconds"):
        await run_prompt(mock_provider, timeout_seconds=0.2)
