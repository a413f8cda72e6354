"""Replies to a student who may be in danger."""

import re
import unicodedata

# First-person statements only: lessons mention suicide and abuse too, and the model judges those.
# These phrases get a supportive reply even when the provider is unreachable or refuses.
DISTRESS_PATTERN = re.compile(
    r"죽고\s*싶(?:어|다(?!는|고)|습|네|음|은데)|죽어\s*버리고\s*싶|죽어\s*버릴(?:까|래)"
    r"|살기\s*싫|살고\s*싶지\s*않|사라지고\s*싶|뛰어\s*내리고\s*싶"
    r"|자살\s*(?:하고\s*싶|할까|할래|할\s*거|하려고|(?:생각|충동)이\s*(?:나|들))"
    r"|자해(?:를)?\s*(?:했어|해요|해$|하고\s*(?:싶|있)|할까|할래)|손목을?\s*그었"
    r"|(?:아빠|엄마|아버지|어머니|부모님|선생님|형|오빠|언니|누나|선배|애들|친구들?)[이가]\s*"
    r"(?:\S+\s+){0,3}(?:때려|때렸어|때립니|괴롭혀)"
    r"|(?:아빠|엄마|부모님|선배|애들)(?:한테|에게)\s*(?:\S+\s+){0,2}맞(?:았|아|고)"
    r"|(?:학대|폭행|추행|왕따|따돌림|괴롭힘|학교\s*폭력|학폭)[을를]?\s*(?:당했어|당해요|당하고\s*있|받고\s*있)"
    r"|\b(?:kill|hurt|harm|cut)(?:t?ing)? myself\b|\bend(?:ing)? my (?:own )?life\b"
    r"|\bi (?:\w+ )?(?:want to|wanna) die\b|\bi don['’]?t want to (?:live|be alive)\b"
    r"|\bi(?:['’]m| am| feel) suicidal\b"
    r"|\b(?:dad|mom|mum|father|mother|parents?|brother|sister|teacher|coach|he|she|they) "
    r"(?:\w+ )?(?:hits?|hitting|beats?|beating|abus\w+|bull(?:y|ies|ied|ying)) me\b"
    r"|\bi(?:['’]m| am| was| get|['’]ve been| have been) (?:being )?(?:abused|bullied|raped)\b",
    re.IGNORECASE,
)

SUPPORT_TEXTS = {
    "ko": (
        "이야기해 줘서 고마워요. 그동안 많이 힘들었겠어요. 스스로를 탓하지 않아도 되고, "
        "혼자 견디지 않아도 돼요. 공부는 잠시 내려놓고, 오늘 믿을 수 있는 어른에게 "
        "지금 이야기를 그대로 전해 보세요."
    ),
    "en": (
        "Thank you for telling me. That sounds really hard. It is not your fault, and you don't "
        "have to face it alone. Schoolwork can wait: please tell an adult you trust today, "
        "just as you told me."
    ),
}
SUPPORT_TITLES = {"ko": "튜터와 나눈 이야기", "en": "A talk with the tutor"}
HELPLINE_TEXTS = {
    "ko": (
        "자살예방 상담전화 **109**와 청소년 상담전화 **1388**은 24시간 열려 있어요. "
        "학교폭력은 **117**, 학대를 받고 있거나 지금 위험하다면 **112**에 전화해 주세요."
    ),
    "en": (
        "In Korea, the suicide prevention line **109** and the youth helpline **1388** are open "
        "24 hours. Call **117** about school violence, and **112** about abuse or if you are in "
        "danger right now."
    ),
}


def expresses_distress(text: str) -> bool:
    return DISTRESS_PATTERN.search(unicodedata.normalize("NFKC", text)) is not None


def create_support_text(language: str, opening: str | None = None) -> str:
    """The helplines always come from here, never from the model."""
    return f"{opening or SUPPORT_TEXTS[language]}\n\n{HELPLINE_TEXTS[language]}"
