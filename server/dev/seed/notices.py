from datetime import timedelta

from bellnote.audiences.schemas import AudienceTarget
from bellnote.notices.models import Notice, NoticeRead
from bellnote.users.models import Language
from dev.seed.context import SeedContext
from dev.seed.people import SEED_CLASS_NAME, SEED_GRADE, get_seed_id

WHOLE_SCHOOL: list[dict[str, object]] = []
SEED_GRADE_AUDIENCE = [AudienceTarget(grade=SEED_GRADE).model_dump()]
SEED_CLASS_AUDIENCE = [AudienceTarget(grade=SEED_GRADE, class_name=SEED_CLASS_NAME).model_dump()]

# (age in hours, audience, whether the test student has read it). The first is pinned.
NOTICE_STATES = [
    (70, WHOLE_SCHOOL, True),
    (1, SEED_CLASS_AUDIENCE, False),
    (20, SEED_GRADE_AUDIENCE, False),
    (50, WHOLE_SCHOOL, True),
    (140, WHOLE_SCHOOL, True),
]
NOTICE_TEXTS = {
    Language.KOREAN: [
        (
            "지필평가 응시 안내",
            "시험 시작 10분 전까지 자리에 앉아 주세요.\n\n"
            "준비물\n• 컴퓨터용 사인펜, 수정 테이프\n• 학생증\n\n"
            "휴대전화와 스마트워치는 조회 시간에 담임 선생님께 내요. "
            "시험 기간에도 급식은 평소처럼 나와요.",
        ),
        ("내일 생명과학은 과학실 2에서 해요", "효소 실험을 하니 실험복과 머리끈을 챙겨 오세요."),
        (
            "현장 체험학습 참가 신청",
            "2학년은 다음 달에 천문대와 생태 공원을 다녀와요. "
            "보호자 동의서를 금요일까지 담임 선생님께 내 주세요.",
        ),
        ("도서관 저녁 개방", "이번 주부터 도서관을 밤 9시까지 열어요. 학생증을 가져오세요."),
        ("분실물을 찾아가세요", "1층 교무실 앞에 우산, 체육복, 물병을 모아 두었어요."),
    ],
    Language.ENGLISH: [
        (
            "What to know for the written exams",
            "Be in your seat 10 minutes before each exam starts.\n\n"
            "Bring\n• A black marker and correction tape\n• Your student card\n\n"
            "Hand in phones and smartwatches during homeroom. Lunch is served as usual.",
        ),
        ("Biology is in Lab 2 tomorrow", "We are testing enzymes, so bring your lab coat."),
        (
            "Sign up for the field trip",
            "Grade 2 visits the observatory and the wetland park next month. "
            "Give the consent form to your homeroom teacher by Friday.",
        ),
        ("Library open in the evening", "The library now closes at 9 pm. Bring your student card."),
        ("Lost and found", "Umbrellas, PE kits and bottles are waiting outside the main office."),
    ],
}


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        texts = NOTICE_TEXTS[seed_school.language]
        for index, (state, (title, body)) in enumerate(zip(NOTICE_STATES, texts, strict=True)):
            age_in_hours, audience, is_read = state
            notice = Notice(
                id=get_seed_id(f"{seed_school.language}-notice-{index}"),
                school_id=seed_school.school.id,
                author_id=seed_school.teacher.id,
                audience=audience,
                title=title,
                body=body,
                is_pinned=index == 0,
                posted_at=context.now - timedelta(hours=age_in_hours),
            )
            context.session.add(notice)
            await context.session.flush()
            readers = seed_school.classmates[::2] + ([seed_school.school_student] * is_read)
            context.session.add_all(
                NoticeRead(user_id=reader.id, notice_id=notice.id, read_at=context.now)
                for reader in readers
            )
