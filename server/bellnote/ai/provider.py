"""The one place that calls the model provider."""

import asyncio
import json
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from http import HTTPStatus
from importlib.resources import files
from typing import Literal, TypeVar

import pydantic_ai
from pydantic import BaseModel
from pydantic_ai import Agent, BinaryContent, ModelRetry, NativeOutput, exceptions
from pydantic_ai.models import Model
from pydantic_ai.models.anthropic import AnthropicModel
from pydantic_ai.models.openai import OpenAIChatModel
from pydantic_ai.providers.anthropic import AnthropicProvider
from pydantic_ai.providers.openai import OpenAIProvider
from pydantic_core import to_jsonable_python

from bellnote.ai.errors import (
    AiError,
    AiInvalidOutputError,
    AiRefusedError,
    AiRequestRejectedError,
    AiTruncatedOutputError,
    AiUnavailableError,
)
from bellnote.ai.schemas import JpegImage

pydantic_ai.BANNER_ENABLED = False

OutputT = TypeVar("OutputT", bound=BaseModel)
ProviderProtocol = Literal["openai", "anthropic"]
# A mapping is sent as JSON, so user text cannot close a delimiter and pose as an instruction.
ContentPart = Mapping[str, object] | JpegImage

OUTPUT_RETRY_COUNT = 1
TRANSIENT_CLIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}


@dataclass(frozen=True)
class AiProvider:
    protocol: ProviderProtocol
    model_name: str
    api_key: str = field(repr=False)
    base_url: str | None = None

    async def run_prompt(
        self,
        prompt_name: str,
        content: Sequence[ContentPart],
        output_type: type[OutputT],
        *,
        timeout_seconds: float,
        max_output_tokens: int,
        validate_output: Callable[[OutputT], None] | None = None,
    ) -> OutputT:
        """Run `prompts/<prompt_name>.md` on `content` and return the parsed output.

        Output that fails `output_type`, or for which `validate_output` raises `ValueError`, is
        requested once more with the reason. `timeout_seconds` covers all requests of the call.
        Every failure is raised as an `AiError`.
        """
        agent = Agent(
            self.create_model(),
            name=prompt_name,
            instructions=load_prompt(prompt_name),
            output_type=NativeOutput(output_type, strict=True),
            retries=OUTPUT_RETRY_COUNT,
            model_settings={"max_tokens": max_output_tokens},
        )

        @agent.output_validator
        def check_output(output: OutputT) -> OutputT:
            if validate_output is not None:
                try:
                    validate_output(output)
                except ValueError as error:
                    raise ModelRetry(str(error)) from error
            return output

        try:
            async with asyncio.timeout(timeout_seconds), agent:
                result = await agent.run([encode_content_part(part) for part in content])
        except TimeoutError as error:
            raise AiUnavailableError(
                f"prompt {prompt_name!r} exceeded timeout_seconds={timeout_seconds}"
            ) from error
        except exceptions.AgentRunError as error:
            raise convert_error(prompt_name, error) from error
        return result.output

    def create_model(self) -> Model:
        # One HTTP client per call: a client belongs to one event loop, and each task has its own.
        if self.protocol == "anthropic":
            return AnthropicModel(
                self.model_name,
                provider=AnthropicProvider(api_key=self.api_key, base_url=self.base_url),
                # The library's list of model names lacks newer models and gateway aliases.
                profile={"supports_json_schema_output": True},
            )
        return OpenAIChatModel(
            self.model_name, provider=OpenAIProvider(api_key=self.api_key, base_url=self.base_url)
        )


@cache
def load_prompt(prompt_name: str) -> str:
    return (files("bellnote.ai") / "prompts" / f"{prompt_name}.md").read_text(encoding="utf-8")


def encode_content_part(part: ContentPart) -> str | BinaryContent:
    if isinstance(part, JpegImage):
        return BinaryContent(part.data, media_type="image/jpeg")
    return json.dumps(part, ensure_ascii=False, default=to_jsonable_python)


def convert_error(prompt_name: str, error: exceptions.AgentRunError) -> AiError:
    message = f"prompt {prompt_name!r} failed with {type(error).__name__}"
    if isinstance(error, exceptions.ContentFilterError):
        return AiRefusedError(message)
    if isinstance(error, exceptions.OutputTokenLimitExceeded):
        return AiTruncatedOutputError(message)
    if isinstance(error, exceptions.ModelHTTPError):
        message = f"prompt {prompt_name!r} failed with HTTP {error.status_code}"
        is_transient = (
            error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
            or error.status_code in TRANSIENT_CLIENT_STATUSES
        )
        return AiUnavailableError(message) if is_transient else AiRequestRejectedError(message)
    if isinstance(error, exceptions.ModelAPIError):
        return AiUnavailableError(message)
    return AiInvalidOutputError(message)
