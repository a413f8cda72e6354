import unicodedata

import pytest

from bellnote.quizzes.text import contains_quote, normalize_answer


@pytest.mark.parametrize(
    ("response", "answer"),
    [
        ("  Krebs   CYCLE ", "Krebs cycle"),
        ("해당과정", "해당 과정"),
        (unicodedata.normalize("NFD", "광합성"), "광합성"),
        ("ＡＴＰ", "ATP"),
        ("CO₂", "co2"),
        ("−70", "-70"),
        ("효\u200b소", "효소"),
    ],
)
def test_spacing_case_and_unicode_form_are_ignored(response: str, answer: str) -> None:
    assert normalize_answer(response) == normalize_answer(answer)


@pytest.mark.parametrize(
    ("response", "answer"), [("102", "10²"), ("11/2", "1 1/2"), ("70", "-70"), ("15", "1.5")]
)
def test_different_values_stay_different(response: str, answer: str) -> None:
    assert normalize_answer(response) != normalize_answer(answer)


def test_quote_matches_across_markdown_and_line_breaks() -> None:
    assert contains_quote("세포 호흡은 **ATP**를\n얻는 과정이다.", "ATP를 얻는 과정이다")


def test_quote_of_only_markup_matches_nothing() -> None:
    assert not contains_quote("**ATP**", "**")
