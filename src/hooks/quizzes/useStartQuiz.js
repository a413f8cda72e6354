import { useMutation, useQueryClient } from "@tanstack/react-query";

import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";
import { getQuizKey } from "./useQuizQueries";

/** A mutation whose `requestQuiz` resolves to a quiz, which is cached and passed to `onStart`. */
export function useStartQuiz(requestQuiz, onStart) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input) => requestQuiz(input),
    onSuccess: (quiz) => {
      queryClient.setQueryData(getQuizKey(quiz.id), quiz);
      queryClient.invalidateQueries({ queryKey: ["quizzes", "unfinished"] });
      onStart?.(quiz);
    },
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
}
