export const QUIZ_ID = "5f0c2c1e-8a47-4c56-9d0b-6e1f3a7b9c21";

const CONTENT = {
  ko: {
    title: "세포 호흡과 에너지",
    statements: ["물질대사와 ATP", "세포 호흡의 단계"],
    questions: [
      {
        stem: "산소가 없어도 진행되는 세포 호흡 단계와 그 장소를 바르게 짝지은 것은?",
        choices: [
          "TCA 회로 – 세포질",
          "해당 과정 – 세포질",
          "해당 과정 – 미토콘드리아 기질",
          "산화적 인산화 – 세포질",
          "TCA 회로 – 미토콘드리아 내막",
        ],
        answer: "해당 과정 – 세포질",
      },
      {
        stem: "빈칸에 들어갈 말을 쓰세요.\n\n효모는 포도당을 _____과 $\\mathrm{CO_2}$로 분해한다.",
        answer: "에탄올",
      },
      { stem: "ATP가 분해되면 무기 인산과 함께 생기는 물질은?", answer: "ADP" },
      { stem: "물질대사의 속도를 높이는 단백질은?", answer: "효소" },
      { stem: "미토콘드리아 내막이 접혀 생긴 주름은?", answer: "크리스타" },
    ],
    explanation: "**해당 과정**은 세포질에서 일어나고 산소가 필요 없어요.",
    pendingResponse: "에틸 알코올",
  },
  en: {
    title: "Cellular respiration",
    statements: ["Metabolism and ATP", "Stages of respiration"],
    questions: [
      {
        stem: "Which stage of respiration runs without oxygen, and where?",
        choices: [
          "Citric acid cycle – Cytoplasm",
          "Glycolysis – Cytoplasm",
          "Glycolysis – Matrix",
          "Oxidative phosphorylation – Cytoplasm",
          "Citric acid cycle – Inner membrane",
        ],
        answer: "Glycolysis – Cytoplasm",
      },
      {
        stem: "Write the term that fills the blank.\n\nYeast turns glucose into _____ and $\\mathrm{CO_2}$.",
        answer: "ethanol",
      },
      { stem: "What forms with a phosphate when ATP splits?", answer: "ADP" },
      { stem: "What kind of protein speeds up metabolism?", answer: "enzyme" },
      { stem: "What are the folds of the inner membrane called?", answer: "cristae" },
    ],
    explanation: "**Glycolysis** takes place in the cytoplasm and needs no oxygen.",
    pendingResponse: "ethyl alcohol",
  },
};

function buildQuestions(language) {
  return CONTENT[language].questions.map(({ stem, choices = null, answer }, index) => ({
    id: `question-${index}`,
    type: choices ? "mcq" : "short",
    stem,
    choices,
    answer,
  }));
}

export function buildQuiz(language, changes) {
  return {
    id: QUIZ_ID,
    kind: "note",
    title: CONTENT[language].title,
    status: "ready",
    error: null,
    isCompleted: false,
    questions: buildQuestions(language),
    ...changes,
  };
}

/** Results whose first answer is wrong and whose second has `secondResult`. */
export function buildResults(language, secondResult) {
  const { title, statements, explanation, pendingResponse } = CONTENT[language];
  const items = buildQuestions(language).map((question) => ({
    ...question,
    questionId: question.id,
    response: question.answer,
    result: "correct",
    explanation,
    notebookStatus: null,
    source: { noteTitle: title, sourcePages: [5] },
  }));
  Object.assign(items[0], {
    result: "wrong",
    response: items[0].choices[2],
    notebookStatus: "open",
  });
  Object.assign(items[1], { result: secondResult, response: pendingResponse });
  const standards = [
    { standardCode: "first", statement: statements[0], correct: 2, total: 2, isWeak: false },
    { standardCode: "second", statement: statements[1], correct: 1, total: 3, isWeak: true },
  ];
  return { items, standards };
}
