/** Splits a stem into the question and the passage, if any, in the paragraphs after it. */
export function splitStem(stem) {
  const [prompt, ...paragraphs] = stem.split(/\n\s*\n/);
  return { prompt, passage: paragraphs.join("\n\n") };
}

export function isAnswered(response) {
  return Boolean(response?.trim());
}

/** Returns the index at which a draft resumes: its last question, else the first unanswered. */
export function findResumeIndex(questions, { questionId, responses }) {
  const savedIndex = questions.findIndex((question) => question.id === questionId);
  if (savedIndex >= 0) return savedIndex;
  const openIndex = questions.findIndex((question) => !isAnswered(responses[question.id]));
  return openIndex >= 0 ? openIndex : questions.length - 1;
}

/** Returns a shuffled copy of `choices`. */
export function shuffleChoices(choices) {
  const shuffled = [...choices];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(Math.random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}

export function countResults(items) {
  const counts = { correct: 0, wrong: 0, pending: 0 };
  items.forEach((item) => (counts[item.result] += 1));
  return counts;
}
