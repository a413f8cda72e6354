export const PERSONAL_STUDENT = {
  id: "11111111-1111-4111-8111-111111111111",
  role: "student",
  accountType: "personal",
  displayName: "Mina",
  email: "mina@example.com",
  loginId: null,
  language: "en",
  schoolId: null,
  grade: null,
  className: null,
  department: null,
  schoolName: null,
  academicYear: null,
  onboardingCompleted: true,
};

export const SCHOOL_STUDENT = {
  ...PERSONAL_STUDENT,
  id: "22222222-2222-4222-8222-222222222222",
  accountType: "school",
  displayName: "Jun",
  email: null,
  loginId: "jun",
  schoolId: "99999999-9999-4999-8999-999999999999",
  grade: 2,
  className: "3",
  schoolName: "Hanbit High School",
  academicYear: 2026,
};

export const STAFF_MEMBER = {
  ...SCHOOL_STUDENT,
  id: "33333333-3333-4333-8333-333333333333",
  role: "staff",
  displayName: "Ms Han",
  loginId: "han",
  grade: null,
  className: null,
};
