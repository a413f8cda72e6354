export function buildAccount(overrides) {
  return {
    id: "account-1",
    role: "student",
    displayName: "Chloe Bae",
    loginId: "km427356",
    academicYear: 2026,
    grade: 2,
    className: "3",
    department: null,
    studentNumber: 2,
    isActive: true,
    mustChangePassword: true,
    lastSignInAt: null,
    ...overrides,
  };
}

export function buildCredential(overrides) {
  return { account: buildAccount(overrides), temporaryPassword: "w7hc42xpa4" };
}
