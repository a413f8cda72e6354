/** Reducers that apply queued writes to quiz, notebook and review data. Each is idempotent. */

const removeReportedItem = (items, { questionId }) =>
  items.filter((item) => item.questionId !== questionId);

const removeQuiz = (quizzes, { quizId }) => quizzes.filter((quiz) => quiz.id !== quizId);

export const QUIZ_REDUCERS = {
  "quizzes.report": (quiz, { questionId }) => ({
    ...quiz,
    questions: quiz.questions.filter((question) => question.id !== questionId),
  }),
  "quizzes.submit": (quiz, { quizId }) =>
    quizId === quiz.id ? { ...quiz, isCompleted: true } : quiz,
};

export const UNFINISHED_QUIZ_REDUCERS = {
  "quizzes.submit": removeQuiz,
  "quizzes.discard": removeQuiz,
};

export const RESULTS_REDUCERS = {
  "quizzes.report": (results, payload) => ({
    ...results,
    items: removeReportedItem(results.items, payload),
  }),
  "quizzes.decide": (results, { attemptId, isCorrect }) => ({
    ...results,
    items: results.items.map((item) =>
      item.id === attemptId && item.result === "pending"
        ? { ...item, result: isCorrect ? "correct" : "wrong" }
        : item,
    ),
  }),
};

export const WRONG_ITEM_REDUCERS = {
  "quizzes.report": removeReportedItem,
  "quizzes.setStatus": (items, { questionId, status }) =>
    items.map((item) => (item.questionId === questionId ? { ...item, status } : item)),
};

export const REVIEW_REDUCERS = {
  "quizzes.report": (review, { questionId }) => ({
    ...review,
    items: review.items.filter((question) => question.id !== questionId),
  }),
  "quizzes.submit": (review, { reviewDate, answers }) => {
    if (!reviewDate) return review;
    const answeredIds = new Set(answers.map((answer) => answer.questionId));
    const items = review.items.filter((question) => !answeredIds.has(question.id));
    // A set that is cached a day ahead also holds the questions that were open on that day.
    if (reviewDate !== review.date) return { ...review, items };
    const answeredCount = review.answeredCount + review.items.length - items.length;
    return { ...review, items, answeredCount };
  },
};
