from typing import Any

from bellnote.jobs.service import JobDefinition
from bellnote.quizzes.tasks import JOBS as QUIZ_JOBS
from bellnote.uploads.tasks import JOBS as UPLOAD_JOBS

JOBS_BY_NAME: dict[str, JobDefinition[Any]] = {job.name: job for job in [*UPLOAD_JOBS, *QUIZ_JOBS]}
