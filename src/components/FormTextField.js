import { useController } from "react-hook-form";

import { TextField } from "./TextField";

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
