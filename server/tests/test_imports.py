import subprocess
import sys

import pytest


@pytest.mark.parametrize(
    ("entry_module", "slow_module"),
    [("bellnote.cli", "pydantic_ai"), ("bellnote.uploads.converter_process", "fastapi")],
)
def test_short_lived_process_does_not_import_a_slow_library(
    entry_module: str, slow_module: str
) -> None:
    script = f"import sys, {entry_module}; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert slow_module not in output.split()
