import { combineDateAndTime, getMinuteOfDay, toTimeString } from "../../domain/timeOfDay";
import { DateTimeField } from "../DateTimeField";

// The picker needs a Date. No time zone changes its offset on this one.
const REFERENCE_DATE = new Date(2000, 0, 12);

/** A DateTimeField whose `value` and `onChange` use wall-clock "HH:mm" strings. */
export function TimeField({ value, onChange, ...props }) {
  return (
    <DateTimeField
      mode="time"
      value={combineDateAndTime(REFERENCE_DATE, value)}
      onChange={(date) => onChange(toTimeString(getMinuteOfDay(date)))}
      {...props}
    />
  );
}
