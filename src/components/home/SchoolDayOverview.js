import { findNextSchoolDay, getDayProgress, listFinishedLessons } from "../../domain/dayProgress";
import { listLessonSlots } from "../../domain/timetableMerge";
import { getRegularBells, hasTimetable } from "../../domain/timetablePlan";
import { useLastBellMinute } from "../../hooks/timetable/useLastBellMinute";
import { useCurrentUser } from "../../store/session.store";
import { Card } from "../Card";
import { ExamTile } from "../exams/ExamTile";
import { NoticesTile } from "../notices/NoticesTile";
import { ReviewTile } from "../reviews/ReviewTile";
import { TileRow } from "../Tile";
import { BellEstimateNotice } from "../timetable/BellEstimateNotice";
import { TimetableSetup } from "../timetable/TimetableSetup";
import { CaptureCard } from "./CaptureCard";
import { DayHero } from "./DayHero";
import { findLunch, LunchCard } from "./LunchCard";
import { TodayLessons } from "./TodayLessons";

/** On a day off without a lunch, the next lunch is the one to plan for. */
function selectLunchDay(schoolDays, schoolDay) {
  const isDayOff = schoolDay.kind === "holiday" || schoolDay.kind === "weekend";
  const nextLunchDay = schoolDays.find(
    (candidate) => candidate.date >= schoolDay.date && findLunch(candidate),
  );
  return isDayOff && nextLunchDay ? nextLunchDay : schoolDay;
}

/** Home's content. It re-renders at a bell; only the countdown follows each minute. */
export function SchoolDayOverview({ plan, schoolDays, today, allergiesQuery }) {
  const hasSchool = Boolean(useCurrentUser()?.schoolId);
  const schoolDay = schoolDays.find(({ date }) => date === today);
  const lastBellMinute = useLastBellMinute(schoolDay);
  const progress = getDayProgress(schoolDay, lastBellMinute);
  const hasLessonsToday = progress.end !== null && listLessonSlots(schoolDay).length > 0;
  const isSetUp = hasTimetable(plan);
  const lunchDay = selectLunchDay(schoolDays, schoolDay);

  return (
    <>
      {(isSetUp || schoolDay.kind === "holiday" || schoolDay.kind === "exam") && (
        <DayHero
          schoolDay={schoolDay}
          progress={progress}
          nextSchoolDay={findNextSchoolDay(schoolDays, today)}
        />
      )}
      {!isSetUp && (
        <Card>
          <TimetableSetup />
        </Card>
      )}
      {hasSchool && (
        <LunchCard
          schoolDay={lunchDay}
          isToday={lunchDay === schoolDay}
          allergiesQuery={allergiesQuery}
        />
      )}
      <TileRow>
        <ReviewTile />
        <ExamTile />
        <NoticesTile />
      </TileRow>
      {schoolDay.kind !== "exam" && (
        <CaptureCard lessons={listFinishedLessons(schoolDay, lastBellMinute)} />
      )}
      {hasLessonsToday && <TodayLessons schoolDay={schoolDay} currentSlot={progress.currentSlot} />}
      {isSetUp && getRegularBells(plan).source === "estimate" && <BellEstimateNotice />}
    </>
  );
}
