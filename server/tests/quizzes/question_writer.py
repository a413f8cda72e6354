from collections.abc import Sequence
from dataclasses import dataclass, field

from bellnote.ai.errors import AiUnavailableError
from bellnote.ai.questions import GeneratedQuestion, QuestionsRequest, ShortAnswer
from dev.fake_ai.questions import FakeQuestionWriter


@dataclass
class ControlledQuestionWriter(FakeQuestionWriter):
    """The rule-based writer, which a test can take offline or make return given questions."""

    is_available: bool = True
    scripted_questions: list[GeneratedQuestion] | None = None
    judged_responses: list[str] = field(default_factory=list)

    async def write_questions(self, request: QuestionsRequest) -> list[GeneratedQuestion]:
        self.check_availability()
        if self.scripted_questions is None:
            return await super().write_questions(request)
        return self.scripted_questions

    async def judge_answers(self, answers: Sequence[ShortAnswer]) -> list[bool]:
        self.check_availability()
        self.judged_responses += [answer.response for answer in answers]
        return await super().judge_answers(answers)

    def check_availability(self) -> None:
        if not self.is_available:
            raise AiUnavailableError("is_available is False")
