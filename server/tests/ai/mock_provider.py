"""A loopback HTTP server that speaks the OpenAI chat and Anthropic messages protocols."""

import json
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, Literal

from bellnote.ai.provider import AiProvider, ProviderProtocol

PROTOCOLS: list[ProviderProtocol] = ["openai", "anthropic"]
OPENAI_FINISH_REASONS = {"complete": "stop", "truncated": "length", "refused": "stop"}
ANTHROPIC_STOP_REASONS = {"complete": "end_turn", "truncated": "max_tokens", "refused": "refusal"}


@dataclass(frozen=True)
class Reply:
    text: str = ""
    finish: Literal["complete", "truncated", "refused"] = "complete"
    status: int = 200
    delay_seconds: float = 0


def create_reply(output: object, delay_seconds: float = 0) -> Reply:
    return Reply(json.dumps(output, ensure_ascii=False), delay_seconds=delay_seconds)


INVALID_REPLY = create_reply({"unexpected": True})
TRUNCATED_REPLY = Reply('{"sections": [{"heading": "Pho', finish="truncated")
REFUSED_REPLY = Reply("I can't help with that.", finish="refused")
RATE_LIMITED_REPLY = Reply(status=429)
SERVER_ERROR_REPLY = Reply(status=500)
STALLED_REPLY = Reply(delay_seconds=600)


@dataclass(frozen=True)
class ReceivedRequest:
    body: dict[str, Any]

    @property
    def parts(self) -> list[dict[str, Any]]:
        """The content parts of the first user message."""
        content = next(item["content"] for item in self.body["messages"] if item["role"] == "user")
        return [{"type": "text", "text": content}] if isinstance(content, str) else content

    @property
    def documents(self) -> list[dict[str, Any]]:
        """The mappings that were passed to `run_prompt`."""
        return [json.loads(part["text"]) for part in self.parts if part["type"] == "text"]

    @property
    def image_count(self) -> int:
        return sum(part["type"] != "text" for part in self.parts)


@dataclass
class MockProvider:
    """Answers with `create_response(request)` if set, else `replies` in order, the last forever."""

    provider: AiProvider
    replies: list[Reply] = field(default_factory=list)
    create_response: Callable[[ReceivedRequest], Reply] | None = None
    requests: list[ReceivedRequest] = field(default_factory=list)

    def select_reply(self, request: ReceivedRequest) -> Reply:
        self.requests.append(request)
        if self.create_response is not None:
            return self.create_response(request)
        return self.replies.pop(0) if len(self.replies) > 1 else self.replies[0]


def format_openai_body(reply: Reply) -> dict[str, Any]:
    text_key = "refusal" if reply.finish == "refused" else "content"
    return {
        "id": "chatcmpl-mock",
        "object": "chat.completion",
        "created": 1,
        "model": "mock-model",
        "choices": [
            {
                "index": 0,
                "message": {"role": "assistant", "content": None, text_key: reply.text},
                "finish_reason": OPENAI_FINISH_REASONS[reply.finish],
            }
        ],
        "usage": {"prompt_tokens": 1, "completion_tokens": 1, "total_tokens": 2},
    }


def format_anthropic_body(reply: Reply) -> dict[str, Any]:
    return {
        "id": "msg_mock",
        "type": "message",
        "role": "assistant",
        "model": "mock-model",
        "content": [] if reply.finish == "refused" else [{"type": "text", "text": reply.text}],
        "stop_reason": ANTHROPIC_STOP_REASONS[reply.finish],
        "stop_sequence": None,
        "usage": {"input_tokens": 1, "output_tokens": 1},
    }


def format_body(protocol: ProviderProtocol, reply: Reply) -> dict[str, Any]:
    if reply.status != 200:
        error_type = "rate_limit_error" if reply.status == 429 else "api_error"
        return {"type": "error", "error": {"type": error_type, "message": "Mock failure"}}
    return format_openai_body(reply) if protocol == "openai" else format_anthropic_body(reply)


class MockServer(ThreadingHTTPServer):
    request_queue_size = 64


@contextmanager
def run_mock_provider(protocol: ProviderProtocol = "openai") -> Iterator[MockProvider]:
    stopped = threading.Event()

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            reply = mock.select_reply(ReceivedRequest(request_body))
            stopped.wait(reply.delay_seconds)
            body = json.dumps(format_body(protocol, reply)).encode()
            # A client that timed out or was killed has closed the connection.
            with suppress(ConnectionError):
                self.send_response(reply.status)
                self.send_header("Content-Type", "application/json")
                self.send_header("Content-Length", str(len(body)))
                self.send_header("Retry-After-Ms", "1")
                self.end_headers()
                self.wfile.write(body)

        def log_message(self, format: str, *args: object) -> None:
            """Keep the access log out of the test output."""

    with MockServer(("127.0.0.1", 0), Handler) as server:
        base_url = f"http://127.0.0.1:{server.server_port}"
        mock = MockProvider(AiProvider(protocol, "mock-model", "mock-key", base_url))
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield mock
        finally:
            stopped.set()
            server.shutdown()
