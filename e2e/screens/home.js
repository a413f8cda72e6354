import {
  CLASS_STUDENT,
  isOrdinaryDay,
  MANUAL_STUDENT,
  setClockToSeededDay,
} from "../support/schoolDaySteps";

function createScreen(name, time, predicate = isOrdinaryDay, login = "student") {
  return {
    name,
    login,
    path: "/student/home",
    arrange: (app) => setClockToSeededDay(app, predicate, time),
  };
}

export const screens = [
  createScreen("in-period", "10:05"),
  createScreen("before-school", "08:10"),
  createScreen("break", "10:33"),
  createScreen("lunch-time", "12:50"),
  createScreen("after-school", "17:30"),
  createScreen("cancelled", "14:45", (day) => day.status.cancelled.length > 0),
  createScreen("exam", "09:20", (day) => day.status.kind === "exam"),
  createScreen("holiday", "10:05", (day) => day.status.kind === "holiday"),
  createScreen("weekend", "10:05", (day) => day.status.kind === "normal" && !day.isPublished),
  createScreen("no-allergies", "10:05", isOrdinaryDay, CLASS_STUDENT),
  { name: "setup", login: MANUAL_STUDENT, clock: "10:05", path: "/student/home" },
  {
    ...createScreen("offline", "10:05"),
    steps: async (app) => {
      await app.getText("home:untilBell").waitFor();
      await app.setOffline(true);
    },
  },
];
