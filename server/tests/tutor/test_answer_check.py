import pytest

from bellnote.tutor.answer_check import reveals_answer


@pytest.mark.parametrize(
    ("problem", "answer", "reply"),
    [
        ("2x + 3 = 11", "x = 4", "You get **4**."),
        ("2x + 3 = 11", "x = 4", "그러면 $x=4$예요."),
        ("2x + 3 = 11", "4", "답은 ４입니다"),
        ("2x + 3 = 11", "4", "That is 4.0"),
        ("2x + 4 = 12", "x = 4", "So x = 4."),
        ("2x + 4 = 12", "4", "So $x=4$."),
        ("2x + 4 = 12", "4", "정답은 4예요."),
        ("x + 3 = 0", "x = -3", "It comes to −3."),
        ("6x = 3", "0.5", r"$\frac{1}{2}$"),
        ("2x + 1 = 0", "-0.5", r"It comes to $-\frac{1}{2}$."),
        ("4x = 3", "0.75", "계산하면 4분의 3이 돼요."),
        ("이 과정은?", "세포호흡", "세포 호흡을 떠올려 보세요."),
        ("광합성의 장소는?", "엽록체", "엽록체랑 관련이 있어요."),
        ("광합성의 장소는?", "엽록체", "엽록체겠죠?"),
        ("광합성의 장소는?", "② 엽록체(chloroplast)", "엽록체를 보세요."),
        ("Where are proteins made?", "The ribosome", "Think of ribosomes."),
        ("30 × 40", "1200", "That makes 1,200 won."),
        ("x² - 7x + 10 = 0", "x = 2 or x = 5", "One root is 5."),
        ("ATP는 어디서 만들까?", "미토콘드리아", "**미토콘드리아**에서는 무슨 일이 일어날까요?"),
        ("이 과정은?", "세포 호흡", "세포호흡이라고 해요."),
        ("Capital of France?", "Paris", "Think of PARIS."),
        ("Nucleus or ribosome?", "ribosome", "The answer is ribosome."),
        ("Nucleus or ribosome?", "ribosome", "The answer is the ribosome."),
    ],
)
def test_answer_is_found(problem: str, answer: str, reply: str) -> None:
    assert reveals_answer(reply, [answer], problem)


@pytest.mark.parametrize(
    ("problem", "answer", "reply"),
    [
        ("2x + 3 = 11", "x = 4", "Is it less than 14, 40 or 0.4?"),
        ("2x + 4 = 12", "x = 4", "Subtract 4 from both sides."),
        ("x + 3 = 0", "x = -3", "Compute x + 3 - 3."),
        ("5x = 10", "2", "1. Read the equation\n2. Divide both sides"),
        ("Differentiate it", "f(x) = 6x", "What happens to x?"),
        ("Which gas?", "ion", "Look at the reaction."),
        ("광합성의 재료는?", "물", "어떤 물질이 필요할까요?"),
        ("Nucleus or ribosome?", "ribosome", "What do the nucleus and the ribosome do?"),
    ],
)
def test_hint_is_not_mistaken_for_the_answer(problem: str, answer: str, reply: str) -> None:
    assert not reveals_answer(reply, [answer], problem)
