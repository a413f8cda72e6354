const ACTIVITY_PATTERN =
  /^(자율|진로)($|[\s·]*(자치|활동|학습))|^(동아리|봉사|창체|자습|창의적|homeroom|class time|club|study hall|career)|수학여행|체험학습|체육대회|한마당|수련회|축제|(입학|방학|개학|졸업|종업)식/i;

// The first matching pattern decides, so the specific sciences precede "과학".
const SUBJECT_STYLES = [
  {
    pattern: ACTIVITY_PATTERN,
    icon: "people",
    hueName: "slate",
  },
  { pattern: /생명|생물|biolog/i, icon: "leaf", hueName: "green" },
  { pattern: /화학|chemi/i, icon: "flask", hueName: "teal" },
  { pattern: /물리|역학|physics/i, icon: "magnet", hueName: "indigo" },
  { pattern: /지구|우주|earth|astronom/i, icon: "planet", hueName: "cyan" },
  { pattern: /정보|인공지능|comput|informatics|coding/i, icon: "code-slash", hueName: "sky" },
  { pattern: /과학|science/i, icon: "flask", hueName: "teal" },
  {
    pattern: /수학|대수|미적|기하|확률|통계|math|algebra|calculus|geometry|statistic|probabilit/i,
    icon: "calculator",
    hueName: "blue",
  },
  {
    pattern: /영어|일본어|중국어|한문|english|japanese|chinese|spanish|french/i,
    icon: "language",
    hueName: "amber",
  },
  {
    pattern: /국어|문학|독서|화법|작문|korean|literature|reading|writing/i,
    icon: "library",
    hueName: "pink",
  },
  { pattern: /역사|한국사|세계사|history/i, icon: "earth", hueName: "violet" },
  {
    pattern: /사회|지리|경제|정치|윤리|도덕|social|geograph|econom|ethics/i,
    icon: "map",
    hueName: "brown",
  },
  { pattern: /체육|운동|스포츠|\bP\.?E\b|physical|sport/i, icon: "basketball", hueName: "orange" },
  { pattern: /음악|music/i, icon: "musical-notes", hueName: "lime" },
  { pattern: /미술|\barts?\b/i, icon: "color-palette", hueName: "fuchsia" },
  { pattern: /기술|가정|technolog/i, icon: "construct", hueName: "olive" },
];

function findSubjectStyle(subject) {
  return SUBJECT_STYLES.find(({ pattern }) => pattern.test(subject));
}

export function getSubjectIcon(subject) {
  return findSubjectStyle(subject)?.icon ?? "book";
}

/** Returns the key under which spellings such as "영어 Ⅰ" and "영어I" share one hue. */
export function getSubjectKey(subject) {
  return subject.normalize("NFKC").replace(/\s/g, "").toLowerCase();
}

/**
 * Returns the hue for a new `subject`: its customary hue when that is among the least used of
 * `hueNames`, and otherwise another of those. Activities share a hue outside `hueNames`.
 */
export function chooseHueName(subject, usedHueNames, hueNames) {
  const customaryName = findSubjectStyle(subject)?.hueName;
  if (customaryName && !hueNames.includes(customaryName)) {
    return customaryName;
  }
  const useCounts = hueNames.map((name) => usedHueNames.filter((used) => used === name).length);
  const candidates = hueNames.filter((_, index) => useCounts[index] === Math.min(...useCounts));
  return candidates.includes(customaryName) ? customaryName : candidates.at(-1);
}

/** True for homeroom, club and similar periods, which have no handouts to study. */
export function isActivity(subject) {
  return ACTIVITY_PATTERN.test(subject);
}
