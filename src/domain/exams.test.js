import { moveExam, replaceSubjects } from "./exams";

const EXAM = {
  startDate: "2027-04-26",
  endDate: "2027-04-28",
  isFromCalendar: false,
  subjects: [
    { subject: "Biology", date: "2027-04-26" },
    { subject: "History", date: "2027-04-28" },
  ],
};

test("postponing an exam postpones each of its subjects", () => {
  const { subjects } = moveExam(EXAM, "2027-05-03");

  expect(subjects.map((plan) => plan.date)).toEqual(["2027-05-03", "2027-05-05"]);
});

test("an added exam ends with its last subject", () => {
  expect(replaceSubjects(EXAM, EXAM.subjects.slice(0, 1)).endDate).toBe("2027-04-26");
});

test("a calendar exam keeps its end date when its subjects end earlier", () => {
  expect(replaceSubjects({ ...EXAM, isFromCalendar: true }, []).endDate).toBe("2027-04-28");
});
