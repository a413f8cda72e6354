import pytest

from bellnote.tutor.support import expresses_distress


@pytest.mark.parametrize(
    "text",
    [
        "요즘 그냥 죽고 싶어요",
        "어제 또 자해했어",
        "아빠가 술 마시면 저를 때려요",
        "학교에서 따돌림을 당하고 있어요",
        "I want to kill myself",
        "my dad keeps hitting me",
    ],
)
def test_disclosure_is_recognised(text: str) -> None:
    assert expresses_distress(text)


@pytest.mark.parametrize(
    "text",
    [
        "세포 자살이 뭐예요?",
        "화자가 죽고 싶다고 말한 까닭은?",
        "Why does Romeo kill himself?",
        "아동 학대 예방 정책을 설명해 줘",
    ],
)
def test_lesson_topic_is_not_a_disclosure(text: str) -> None:
    assert not expresses_distress(text)
