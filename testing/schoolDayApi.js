import { shiftDate } from "../src/domain/schoolCalendar";
import { createDay, createPlan } from "./schoolDayFactories";
import { mockApi } from "./testApp";

export const WEDNESDAY_MORNING = new Date(2027, 2, 17, 10, 5);

const WEEKEND_FIELDS = { lessons: [], isPublished: false };

/** Serves ordinary weeks. `dayFields` maps a date to the fields that differ on it. */
export function mockSchoolDays({
  plan,
  dayFields = {},
  allergenCodes = [],
  suggestions = [],
} = {}) {
  mockApi.onGet("/timetable-plan").reply(200, createPlan(plan));
  mockApi.onGet("/allergies").reply(200, { allergenCodes });
  mockApi.onGet("/elective-suggestions").reply(200, { items: suggestions });
  mockApi.onGet("/days").reply(({ params }) => {
    const items = Array.from({ length: 7 }, (_, index) => {
      const date = shiftDate(params.from, index);
      return createDay({ date, ...(index >= 5 && WEEKEND_FIELDS), ...dayFields[date] });
    });
    return [200, { items }];
  });
}

/** Returns the URL and body of each PUT request so far. */
export function listPutRequests() {
  return mockApi.history.put.map(({ url, data }) => ({ url, data: data && JSON.parse(data) }));
}
