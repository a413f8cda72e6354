import { useMutation } from "@tanstack/react-query";

import {
  changePassword,
  requestEmailCode,
  signInToSchoolAccount,
  verifyEmailCode,
} from "../../services/auth.service";
import { startSession } from "../../services/session";
import { useSessionStore } from "../../store/session.store";

export function useEmailCodeRequest() {
  return useMutation({ mutationFn: requestEmailCode });
}

export function useEmailSignIn() {
  return useMutation({
    mutationFn: verifyEmailCode,
    onSuccess: (session) => startSession(session),
  });
}

export function useSchoolSignIn() {
  return useMutation({
    mutationFn: signInToSchoolAccount,
    onSuccess(session, { password }) {
      useSessionStore.setState({ temporaryPassword: session.mustChangePassword ? password : null });
      return startSession(session);
    },
  });
}

/** The server revokes the user's tokens and returns a new one. */
export function usePasswordChange() {
  return useMutation({
    mutationFn: changePassword,
    async onSuccess(session) {
      await startSession(session);
      useSessionStore.setState({ temporaryPassword: null });
    },
  });
}
