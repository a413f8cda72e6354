from fastapi import APIRouter

from bellnote.accounts.router import router as accounts_router
from bellnote.assessments.router import router as assessments_router
from bellnote.audiences.router import router as audiences_router
from bellnote.auth.router import router as auth_router
from bellnote.calendars.router import router as calendars_router
from bellnote.clubs.router import router as clubs_router
from bellnote.events.router import router as events_router
from bellnote.focus.router import router as focus_router
from bellnote.meals.router import router as meals_router
from bellnote.notes.router import router as notes_router
from bellnote.notices.router import router as notices_router
from bellnote.quizzes.router import router as quizzes_router
from bellnote.reviews.router import router as reviews_router
from bellnote.schools.router import router as schools_router
from bellnote.timetable.router import router as timetable_router
from bellnote.tutor.router import router as tutor_router
from bellnote.uploads.router import router as uploads_router
from bellnote.users.router import router as users_router

FEATURE_ROUTERS: list[APIRouter] = [
    auth_router,
    users_router,
    events_router,
    schools_router,
    timetable_router,
    meals_router,
    calendars_router,
    uploads_router,
    notes_router,
    quizzes_router,
    reviews_router,
    tutor_router,
    focus_router,
    audiences_router,
    notices_router,
    assessments_router,
    clubs_router,
    accounts_router,
]
