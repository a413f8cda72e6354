from typing import Any

from bellnote.jobs.service import JobDefinition

JOBS: list[JobDefinition[Any]] = []
