from collections.abc import Iterator

import pytest

from tests.ai.mock_provider import PROTOCOLS, MockProvider, run_mock_provider


@pytest.fixture(params=PROTOCOLS)
def mock_provider(request: pytest.FixtureRequest) -> Iterator[MockProvider]:
    with run_mock_provider(request.param) as mock:
        yield mock
