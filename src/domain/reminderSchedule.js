import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";

import { matchAllergens } from "./allergyMatch";
import { getPlannedEnd } from "./focusSession";
import { combineDateAndTime } from "./timeOfDay";
import { findFirstLesson, listLessonSlots } from "./timetableMerge";

// iOS keeps only the 64 soonest pending notifications.
export const MAX_REMINDER_COUNT = 64;

const MORNING_LEAD_MINUTES = 60;
const CLASS_LEAD_MINUTES = 5;
const DEADLINE_LEAD_HOURS = [24, 3];
const REVIEW_TIME = "20:00";
const REVIEW_DAY_COUNT = 7;

function listTimedLessons(schoolDay) {
  return listLessonSlots(schoolDay)
    .filter((slot) => slot.start)
    .map((slot) => ({ slot, startsAt: combineDateAndTime(parseISO(schoolDay.date), slot.start) }));
}

function planFocusEnd({ focusSession }) {
  return focusSession ? [{ date: getPlannedEnd(focusSession), focusSession }] : [];
}

function planMorningSummaries({ schoolDays, allergenCodes }) {
  return schoolDays.flatMap((schoolDay) => {
    const { date, kind, bellSource, slots, meals } = schoolDay;
    const listPeriods = (predicate) => slots.filter(predicate).map((slot) => slot.period);
    // The summary must arrive before phones are handed in, even when period 1 is cancelled.
    const firstBell = slots.find((slot) => slot.start)?.start;
    const firstLesson = findFirstLesson(schoolDay);
    const flaggedDishNames = meals
      .flatMap((meal) => meal.items)
      .filter((dish) => matchAllergens(dish, allergenCodes).isFlagged)
      .map((dish) => dish.name);
    if (!firstBell || (!firstLesson && flaggedDishNames.length === 0)) {
      return [];
    }
    return {
      date: subMinutes(combineDateAndTime(parseISO(date), firstBell), MORNING_LEAD_MINUTES),
      slot: firstLesson,
      isExamDay: kind === "exam",
      hasChangedBells: bellSource === "dayStatus",
      cancelledPeriods: listPeriods((slot) => slot.kind === "cancelled"),
      makeUpPeriods: listPeriods((slot) => slot.kind === "lesson" && slot.isMakeUp),
      flaggedDishNames,
    };
  });
}

function planNextClasses({ schoolDays }) {
  return schoolDays
    .flatMap(listTimedLessons)
    .map(({ slot, startsAt }) => ({ date: subMinutes(startsAt, CLASS_LEAD_MINUTES), slot }));
}

function planDeadlines({ assessments }) {
  return assessments.flatMap((assessment) =>
    DEADLINE_LEAD_HOURS.map((hours) => ({
      date: subHours(parseISO(assessment.dueAt), hours),
      assessment,
    })),
  );
}

function planReviews({ nextReviewDate }) {
  const dayCount = nextReviewDate ? REVIEW_DAY_COUNT : 0;
  return Array.from({ length: dayCount }, (_, index) => ({
    date: combineDateAndTime(addDays(nextReviewDate, index), REVIEW_TIME),
  }));
}

// In order of priority: class reminders are the most numerous, so they take the remaining capacity.
const PLANNERS = {
  focusEnd: planFocusEnd,
  morningSummary: planMorningSummaries,
  review: planReviews,
  deadline: planDeadlines,
  nextClass: planNextClasses,
};

/**
 * Returns the future reminders of `enabledKinds` as `{kind, date, ...details}`.
 * `sources` is {now, focusSession, schoolDays, allergenCodes, assessments, nextReviewDate}.
 */
export function planReminders(enabledKinds, sources) {
  return Object.entries(PLANNERS)
    .filter(([kind]) => enabledKinds.includes(kind))
    .flatMap(([kind, planKind]) =>
      planKind(sources)
        .filter(({ date }) => date > sources.now)
        .sort((first, second) => first.date - second.date)
        .map((reminder) => ({ kind, ...reminder })),
    )
    .slice(0, MAX_REMINDER_COUNT);
}
