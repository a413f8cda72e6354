"""Imports every model, so that `Base.metadata` describes the whole schema."""

import bellnote.accounts.models
import bellnote.assessments.models
import bellnote.auth.models
import bellnote.clubs.models
import bellnote.focus.models
import bellnote.idempotency
import bellnote.meals.models
import bellnote.notes.models
import bellnote.notices.models
import bellnote.quizzes.models
import bellnote.rate_limits
import bellnote.reviews.models
import bellnote.schools.models
import bellnote.standards.models
import bellnote.timetable.models
import bellnote.tutor.models
import bellnote.uploads.models
import bellnote.users.models  # noqa: F401
