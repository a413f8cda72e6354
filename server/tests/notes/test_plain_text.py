import pytest

from bellnote.notes.plain_text import strip_markup


@pytest.mark.parametrize(
    ("markdown", "expected_text"),
    [
        ("- **ATP** is `spent`", "ATP is spent"),
        (r"$$\mathrm{C_6H_{12}O_6 \rightarrow 6CO_2}$$", "C6H12O6 → 6CO2"),
        (r"$a\ne 1$ and $\log_a N$", "a≠ 1 and log_a N"),
        (r"$\frac{n(n+1)}{2}$", "(n(n+1))/2"),
        (r"$\frac{\sqrt{x+1}}{\frac{1}{\pi}}$", "(√(x+1))/(1/π)"),
        (r"$2^{n-1}$, $-70\,\mathrm{mV}$, $30^\circ$", "2^(n-1), -70 mV, 30°"),
        (r"From $100 to \$200", "From $100 to $200"),
    ],
)
def test_markup_becomes_readable_text(markdown: str, expected_text: str) -> None:
    assert strip_markup(markdown) == expected_text
