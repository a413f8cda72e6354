"""A rule-based stand-in for the model provider, used when no API key is set."""

from bellnote.ai.client import AiClient
from dev.fake_ai.notes import FakeNoteWriter
from dev.fake_ai.questions import FakeQuestionWriter
from dev.fake_ai.tutor import FakeTutor


def create_fake_ai_client() -> AiClient:
    return AiClient(notes=FakeNoteWriter(), questions=FakeQuestionWriter(), tutor=FakeTutor())
