import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { set } from "date-fns/set";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function Picker({ mode, value, label, minimumDate, maximumDate, onChange }) {
  const formatValue = (date) => date && format(date, INPUT_FORMATS[mode]);

  function handleChange(event) {
    const parsed = parse(event.target.value, INPUT_FORMATS[mode], value);
    if (!isValid(parsed)) return;
    const time = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === "date" ? set(parsed, time) : parsed);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={handleChange}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}

export const fakeDateTimePicker = { Picker };
