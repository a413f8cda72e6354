import accounts from "./accounts.json";
import assessments from "./assessments.json";
import auth from "./auth.json";
import calendar from "./calendar.json";
import clubs from "./clubs.json";
import common from "./common.json";
import focus from "./focus.json";
import home from "./home.json";
import meals from "./meals.json";
import notes from "./notes.json";
import notices from "./notices.json";
import onboarding from "./onboarding.json";
import quizzes from "./quizzes.json";
import reminders from "./reminders.json";
import reviews from "./reviews.json";
import settings from "./settings.json";
import sync from "./sync.json";
import timetable from "./timetable.json";
import tutor from "./tutor.json";
import uploads from "./uploads.json";

export const en = {
  accounts,
  assessments,
  auth,
  calendar,
  clubs,
  common,
  focus,
  home,
  meals,
  notes,
  notices,
  onboarding,
  quizzes,
  reminders,
  reviews,
  settings,
  sync,
  timetable,
  tutor,
  uploads,
};
