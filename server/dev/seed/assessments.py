import io
from datetime import datetime, time, timedelta

from PIL import Image

from bellnote.assessments.files import ValidatedFile
from bellnote.assessments.models import Assessment
from bellnote.assessments.service import submit_files
from bellnote.clock import SCHOOL_TIME_ZONE
from bellnote.users.models import Language
from dev.seed.context import SeedContext, SeedSchool
from dev.seed.notices import SEED_CLASS_AUDIENCE
from dev.seed.people import get_seed_id

DUE_TIME = time(23, 59)
# (days until the deadline, classmates who submitted, of whom late, the test student submitted)
ASSESSMENT_STATES = [(3, 5, 0, False), (6, 3, 0, True), (13, 0, 0, False), (-4, 9, 2, True)]
ASSESSMENT_TEXTS = {
    Language.KOREAN: [
        (
            "생명과학",
            "효소 실험 탐구 보고서",
            "온도에 따른 효소의 반응 속도를 정리해요.\n\n"
            "1. 가설과 변인\n2. 결과 표와 그래프\n3. 오차가 생긴 까닭\n\nA4 3쪽 이내로 써 주세요.",
        ),
        ("영어Ⅰ", "나의 롤 모델 소개 글", "250단어 안팎으로 쓰고, 참고한 자료를 끝에 적어요."),
        ("세계사", "교역로 지도 만들기", "교역로 하나를 골라 오간 물품을 지도에 표시해요."),
        ("문학", "현대시 감상문", "수업에서 읽은 시 한 편을 골라 감상을 써요."),
    ],
    Language.ENGLISH: [
        (
            "Biology",
            "Enzyme lab report",
            "Describe how temperature changed the reaction rate.\n\n"
            "1. Hypothesis and variables\n2. Results table and graph\n3. Sources of error\n\n"
            "Keep it to three pages.",
        ),
        ("English", "Essay: my role model", "Write about 250 words and list your sources."),
        ("World History", "Trade route map", "Pick one route and mark the goods it carried."),
        ("Literature", "Poetry response", "Choose one poem from class and write your response."),
    ],
}
COMMENTS = {
    Language.KOREAN: "시어를 근거로 든 점이 좋아요. 마지막 연의 해석도 덧붙여 보세요.",
    Language.ENGLISH: "Good use of quotations. Next time, say more about the last stanza.",
}


async def create_seed_data(context: SeedContext) -> None:
    for seed_school in context.schools:
        for index in range(len(ASSESSMENT_STATES)):
            await create_assessment(context, seed_school, index)


async def create_assessment(context: SeedContext, seed_school: SeedSchool, index: int) -> None:
    day_offset, submitter_count, late_count, is_submitted = ASSESSMENT_STATES[index]
    subject, title, instructions = ASSESSMENT_TEXTS[seed_school.language][index]
    due_date = context.today + timedelta(days=day_offset)
    assessment = Assessment(
        id=get_seed_id(f"{seed_school.language}-assessment-{index}"),
        school_id=seed_school.school.id,
        author_id=seed_school.teacher.id,
        audience=SEED_CLASS_AUDIENCE,
        title=title,
        subject=subject,
        instructions=instructions,
        due_at=datetime.combine(due_date, DUE_TIME, SCHOOL_TIME_ZONE),
    )
    context.session.add(assessment)
    submitters = seed_school.classmates[:submitter_count]
    if is_submitted:
        submitters.append(seed_school.school_student)
    for position, student in enumerate(submitters):
        offset = timedelta(hours=position * 3 + 2)
        latest_time = min(context.now, assessment.due_at)
        submission = await submit_files(
            context.session,
            context.adapters.media_store,
            student,
            assessment.id,
            [create_pdf(f"{subject}_{student.display_name}.pdf")],
            assessment.due_at + offset if position < late_count else latest_time - offset,
        )
        if day_offset < 0 and student is seed_school.school_student:
            submission.comment = COMMENTS[seed_school.language]
            submission.commented_at = context.now - timedelta(days=1)


def create_pdf(name: str) -> ValidatedFile:
    buffer = io.BytesIO()
    Image.linear_gradient("L").save(buffer, "PDF")
    content = buffer.getvalue()
    return ValidatedFile(name, "application/pdf", len(content), io.BytesIO(content))
