import { Redirect } from "expo-router";

import { useSessionStore } from "../src/store/session.store";

function selectStartPath({ user, mustChangePassword, pendingPath }) {
  if (!user) return "/auth/sign-in";
  if (mustChangePassword) return "/auth/set-password";
  return pendingPath ?? (user.role === "staff" ? "/staff/notices" : "/student/home");
}

export default function StartRoute() {
  return <Redirect href={useSessionStore(selectStartPath)} />;
}
