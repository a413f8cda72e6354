"""A few invented standards. The edition and the X in each code keep them apart from real ones."""

from bellnote.standards.catalogue import CatalogueEntry
from bellnote.standards.importer import import_standards
from dev.seed.context import SeedContext

EDITION = "sample"
STATEMENTS_BY_COURSE = {
    "생명과학": {
        "[12X생01-01]": "물질대사에서 ATP가 에너지를 전달하는 방식을 설명할 수 있다.",
        "[12X생01-02]": "세포 호흡의 단계를 일어나는 장소와 연결할 수 있다.",
        "[12X생01-03]": "광합성의 명반응과 탄소 고정 반응을 비교할 수 있다.",
    },
    "수학": {
        "[12X수01-01]": "조건부확률의 뜻을 알고 그 값을 구할 수 있다.",
        "[12X수01-02]": "확률변수의 기댓값과 분산을 계산할 수 있다.",
    },
    "Biology": {
        "[12XBI01-01]": "Match each stage of cellular respiration to where it happens.",
        "[12XBI01-02]": "Compare the light reactions of photosynthesis with carbon fixation.",
    },
    "Mathematics": {
        "[12XMA01-01]": "Count outcomes with a permutation or a combination.",
        "[12XMA01-02]": "Find a conditional probability and test events for independence.",
        "[12XMA01-03]": "Describe a random variable by its distribution and variance.",
    },
}


async def create_seed_data(context: SeedContext) -> None:
    entries = [
        CatalogueEntry(code, statement, course, grade="고2~3", unit=None, edition=EDITION)
        for course, statements in STATEMENTS_BY_COURSE.items()
        for code, statement in statements.items()
    ]
    await import_standards(context.session, entries)
