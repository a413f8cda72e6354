import { getUserValue, setUserValue, useUserValue } from "../../store/userValues.store";
import { useWrites } from "../sync/useWrites";

const EMPTY_DRAFT = { questionId: null, responses: {} };

/** The unsubmitted responses and current question of a quiz or review, kept on the phone. */
export function useAnswerDraft(draftId) {
  const key = `quizzes.draft.${draftId}`;
  const draft = useUserValue(key) ?? EMPTY_DRAFT;
  const getLatestDraft = () => getUserValue(key) ?? EMPTY_DRAFT;

  return {
    draft,
    showQuestion: (questionId) => setUserValue(key, { ...getLatestDraft(), questionId }),
    setResponse: (questionId, response) =>
      setUserValue(key, {
        questionId,
        responses: { ...getLatestDraft().responses, [questionId]: response },
      }),
    deleteDraft: () => setUserValue(key, undefined),
  };
}

/** The queued or failed write that holds the answers of `quizId` or `reviewDate`, if any. */
export function useUnsentAnswers({ quizId, reviewDate }) {
  const writes = useWrites(
    ({ kind, status, payload }) =>
      kind === "quizzes.submit" &&
      status !== "sent" &&
      payload.quizId === quizId &&
      payload.reviewDate === reviewDate,
  );
  return writes[0];
}
