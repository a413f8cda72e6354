"""The AI client: one protocol per job, so that each job can be replaced on its own."""

from dataclasses import dataclass

from bellnote.ai.notes import NoteWriter, ProviderNoteWriter
from bellnote.ai.provider import AiProvider
from bellnote.ai.questions import ProviderQuestionWriter, QuestionWriter
from bellnote.ai.tutor import ProviderTutor, Tutor
from bellnote.config import Settings


@dataclass(frozen=True)
class AiClient:
    notes: NoteWriter
    questions: QuestionWriter
    tutor: Tutor


def create_ai_client(settings: Settings) -> AiClient:
    if settings.ai_provider is None or settings.ai_model is None or settings.ai_api_key is None:
        raise ValueError(
            "BELLNOTE_AI_PROVIDER, BELLNOTE_AI_MODEL and BELLNOTE_AI_API_KEY must all be set"
        )
    return create_provider_client(
        AiProvider(
            protocol=settings.ai_provider,
            model_name=settings.ai_model,
            api_key=settings.ai_api_key.get_secret_value(),
            base_url=settings.ai_base_url,
        )
    )


def create_provider_client(provider: AiProvider) -> AiClient:
    return AiClient(
        notes=ProviderNoteWriter(provider),
        questions=ProviderQuestionWriter(provider),
        tutor=ProviderTutor(provider),
    )
