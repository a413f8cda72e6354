import { mockApi } from "./render";

export const PROGRESS = {
  openWrongItemCount: 1,
  weakStandardCount: 1,
  weakAccuracyThreshold: 0.6,
  minAttemptCount: 3,
};

export const CHOICE_QUESTION = {
  id: "choice-question",
  type: "mcq",
  stem: "Where is DNA kept?",
  choices: ["Nucleus", "Ribosome", "Vacuole"],
};

export const SHORT_QUESTION = {
  id: "short-question",
  type: "short",
  stem: "What speeds up a reaction?",
  choices: null,
};

/** A wrong attempt at CHOICE_QUESTION, which also has the fields of a notebook item. */
export function createAttempt(changes) {
  return {
    ...CHOICE_QUESTION,
    id: "attempt",
    questionId: CHOICE_QUESTION.id,
    response: "Ribosome",
    result: "wrong",
    answer: "Nucleus",
    explanation: "Chromosomes are in the nucleus.",
    notebookStatus: "open",
    status: "open",
    missCount: 1,
    correctStreak: 0,
    source: {
      noteId: "note",
      noteTitle: "Cells",
      subject: "Biology",
      sectionId: "section",
      sourcePages: [5],
    },
    ...changes,
  };
}

export function listSentBodies(method) {
  return mockApi.history[method].map((request) => JSON.parse(request.data));
}
