function splitWords(...lines) {
  return lines.flatMap((line) => line.split(" "));
}

/**
 * Words that reveal an allergen in a dish's name, by NEIS allergen code.
 *
 * Korean dish names are compounds without spaces, so `keywords` match as substrings. That rules out
 * most single syllables: 게 (crab) is in 가게 and 스파게티, 밀 (wheat) in 밀감, and 굴 (oyster) in
 * 굴비. `englishWords` match whole words, in the singular or the plural.
 *
 * `exclusion` matches longer words that contain a keyword but not the allergen. It must not match
 * across a plausible word boundary: 채소고기 cannot be excluded, because 야채소고기죽 is beef.
 */
export const ALLERGEN_KEYWORDS = {
  1: {
    keywords: splitWords(
      "달걀 계란 메추리알 메알 수란 훈제란 반숙란 구운란 맥반석란 에그 지단 오믈렛 오믈릿 오므라이스",
      "스크램블 프리타타 마요 타르타르 카스테라 카스텔라 커스터드 머랭 마카롱 케이크 케익 머핀",
    ),
    englishWords: splitWords("egg omelet omelette mayo mayonnaise custard meringue"),
  },
  2: {
    keywords: splitWords(
      "우유 밀크 연유 분유 발효유 유산균 치즈 모짜렐라 모차렐라 체다 리코타 파마산 버터 크림 크리미",
      "요거트 요구르트 요쿠르트 야쿠르트 요플레 쿨피스 라떼 라테 쉐이크 셰이크 젤라또 젤라토",
      "피자 그라탕 그라탱 까르보 카르보 투움바 퀘사디아 케이크 케익 푸딩 커스터드 티라미수",
    ),
    englishWords: splitWords(
      "milk milkshake buttermilk cheese cheesy cheesecake cheeseburger mozzarella cheddar butter",
      "buttered cream creamy yogurt yoghurt latte custard pizza gratin carbonara",
    ),
    exclusion:
      /(땅콩|피넛)버터|버터(헤드|플라이)|코코넛밀크|[한새]우유(부|린|자|산슬)|피자두|(peanut butter|(coconut|soy) milk)/g,
  },
  3: {
    keywords: splitWords("메밀 모밀 소바 막국수 냉면"),
    englishWords: splitWords("buckwheat soba"),
    exclusion: /야[끼키]소바/g,
  },
  4: {
    keywords: splitWords("땅콩 피넛 견과"),
    englishWords: splitWords("peanut"),
    exclusion: /땅콩호박(?!씨)/g,
  },
  5: {
    keywords: splitWords(
      "콩 대두 서리태 두부 두유 유부 비지 낫또 낫토 된장 간장 청국장 쌈장 고추장 미소국 미소장 짜장 자장",
    ),
    englishWords: splitWords("soy soya soybean soymilk tofu miso edamame"),
    exclusion: /(땅|완두|강낭|병아리|렌틸|홍|킹)콩|콩포트/g,
  },
  6: {
    keywords: splitWords(
      "밀가루 통밀 우리밀 밀떡 밀쌀 밀면 밀전병 우동 라면 라멘 국수 소면 쫄면 짜장면 자장면 짬뽕 수제비",
      "스파게티 파스타 마카로니 만두 빵 토스트 바게트 베이글 샌드위치 버거 핫도그 피자 또띠아",
      "케이크 케익 쿠키 머핀 와플 도넛 도너츠 츄러스 꽈배기 튀김 까스 돈가스 카츠 커틀릿 고로케",
    ),
    englishWords: splitWords(
      "wheat flour bread toast bagel sandwich burger pizza pasta spaghetti udon ramen dumpling",
      "cookie muffin waffle doughnut donut",
    ),
    exclusion: /메밀|쌀국수|우동그랑|피자두/g,
  },
  7: {
    keywords: splitWords("고등어 고갈비"),
    englishWords: splitWords("mackerel"),
  },
  8: {
    keywords: splitWords("꽃게 대게 홍게 참게 게살 맛살 게장 게튀김 크랩 크래미"),
    englishWords: splitWords("crab crabmeat"),
    exclusion: /육게장/g,
  },
  9: {
    keywords: splitWords("새우 대하 쉬림프 슈림프 감바스 멘보샤 에비"),
    englishWords: splitWords("shrimp prawn"),
  },
  10: {
    keywords: splitWords(
      "돼지 돈육 한돈 포크 제육 삼겹 오겹 항정살 목살 등갈비 돈갈비 돈사태 돈등뼈 돈안심 돈등심 돈불고기",
      "돈가스 돈까스 돈카츠 돈코츠 탕수육 꿔바로우 동파육 보쌈 족발 순대 감자탕 폭립 폭찹",
      "햄 스팸 베이컨 소시지 소세지 비엔나",
    ),
    englishWords: splitWords("pork bacon ham sausage"),
    exclusion:
      /돼지감자(?=$|칩|차|즙)|(?<!새)우삼겹|수제육(개장|전)|햄(버거|버그|프)|(비건|콩)햄|(버섯|두부)탕수육|닭목살/g,
  },
  11: {
    keywords: splitWords("복숭아 황도 백도 천도 피치"),
    englishWords: splitWords("peach"),
  },
  12: {
    keywords: splitWords("토마토 케첩 케찹 케챱 카프레제"),
    englishWords: splitWords("tomato ketchup"),
  },
  13: {
    keywords: splitWords("아황산"),
    englishWords: splitWords("sulfite sulphite"),
  },
  14: {
    keywords: splitWords("호두 월넛 견과"),
    englishWords: splitWords("walnut"),
  },
  15: {
    keywords: splitWords("닭 치킨 계육 삼계 반계 초계 영계 깐풍기 유린기 라조기 가라아게"),
    englishWords: splitWords("chicken"),
    exclusion: /치킨무(?![가-힣])/g,
  },
  16: {
    keywords: splitWords(
      "쇠고기 소고기 한우 우육 비프 소불고기 소갈비 차돌 우삼겹 우둔 사골 설렁탕 갈비탕 육개장 육전",
    ),
    englishWords: splitWords("beef"),
    exclusion: /얼큰한우동|새우육수/g,
  },
  17: {
    keywords: splitWords("오징어 한치 오삼 진미채"),
    englishWords: splitWords("squid calamari"),
  },
  18: {
    keywords: splitWords(
      "조개 조갯 바지락 홍합 전복 꼬막 가리비 관자 재첩 봉골레 클램",
      "굴소스 굴국 굴전 굴밥 굴죽 굴떡국 굴미역 굴무침 굴튀김 굴짬뽕 굴보쌈 굴젓 생굴",
    ),
    englishWords: splitWords("clam mussel oyster scallop abalone shellfish"),
    exclusion: /oyster mushroom/g,
  },
  19: {
    keywords: splitWords("잣"),
    englishWords: ["pine nut"],
  },
};
