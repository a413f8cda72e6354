from datetime import datetime, time, timedelta
from itertools import cycle

from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.clubs.models import ApplicationStatus, Club, ClubApplication
from bellnote.users.models import Language
from dev.seed.context import SeedContext, SeedSchool
from dev.seed.notices import WHOLE_SCHOOL
from dev.seed.people import get_seed_id

DEADLINE_TIME = time(17, 0)
# (capacity, days until the deadline, accepted classmates, pending classmates, own application)
CLUB_STATES = [
    (8, 5, 4, 4, None),
    (6, 2, 3, 2, ApplicationStatus.PENDING),
    (12, 9, 7, 0, ApplicationStatus.ACCEPTED),
    (4, 5, 4, 1, None),
    (10, -2, 6, 0, None),
]
CLUB_TEXTS = {
    Language.KOREAN: [
        (
            "천체 관측반",
            "금요일 저녁마다 옥상에서 망원경으로 달과 행성을 봐요. 처음이어도 괜찮아요.",
        ),
        ("밴드부", "축제 무대를 함께 준비해요. 건반과 베이스를 특히 기다려요."),
        ("코딩 동아리", "학교생활에 필요한 작은 앱을 함께 만들어요."),
        ("방송부", "점심 방송과 학교 행사 촬영을 맡아요."),
        ("독서 토론반", "한 달에 한 권을 읽고 수요일에 이야기를 나눠요."),
    ],
    Language.ENGLISH: [
        ("Astronomy Club", "We watch the moon and planets from the roof on Fridays. All welcome."),
        ("School Band", "We rehearse for the festival and need keyboard and bass players."),
        ("Coding Club", "We build small apps that make school life easier."),
        ("Broadcasting Club", "We run the lunchtime radio show and film school events."),
        ("Book Club", "We read one book a month and discuss it on Wednesdays."),
    ],
}
APPLICATION_NOTES = {
    Language.KOREAN: [
        "중학교 때부터 관심이 많았어요. 빠지지 않고 참여할게요.",
        "처음이지만 열심히 배우고 싶어요.",
        "진로와 이어지는 활동이라 꼭 함께하고 싶어요.",
    ],
    Language.ENGLISH: [
        "I have loved this since middle school and will come every week.",
        "I am a beginner, but I learn quickly.",
        "This is close to what I hope to study later.",
    ],
}


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        for index in range(len(CLUB_STATES)):
            await create_club(context, seed_school, index)


async def create_club(context: SeedContext, seed_school: SeedSchool, index: int) -> None:
    capacity, day_offset, accepted_count, pending_count, own_status = CLUB_STATES[index]
    name, description = CLUB_TEXTS[seed_school.language][index]
    deadline_date = context.today + timedelta(days=day_offset)
    club = Club(
        id=get_seed_id(f"{seed_school.language}-club-{index}"),
        school_id=seed_school.school.id,
        author_id=seed_school.teacher.id,
        audience=WHOLE_SCHOOL,
        name=name,
        description=description,
        capacity=capacity,
        deadline=datetime.combine(deadline_date, DEADLINE_TIME, SCHOOL_TIME_ZONE),
    )
    context.session.add(club)
    await context.session.flush()

    statuses = [ApplicationStatus.ACCEPTED] * accepted_count
    statuses += [ApplicationStatus.PENDING] * pending_count
    applicants = list(zip(seed_school.classmates, statuses, strict=False))
    if own_status is not None:
        applicants.append((seed_school.school_student, own_status))
    notes = cycle(APPLICATION_NOTES[seed_school.language])
    first_application_time = context.now - timedelta(days=4)
    context.session.add_all(
        ClubApplication(
            club_id=club.id,
            user_id=student.id,
            note=next(notes),
            status=status,
            created_at=first_application_time + timedelta(hours=position * 3),
        )
        for position, (student, status) in enumerate(applicants)
    )
