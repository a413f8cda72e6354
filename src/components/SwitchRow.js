import { Switch } from "react-native";

import { useTheme } from "../theme";
import { ListRow } from "./ListRow";

export function SwitchRow({ title, value, onChange, disabled, ...props }) {
  const { colors, tones } = useTheme();

  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onSolid}
          trackColor={{ false: colors.outline, true: tones.brand.solid }}
        />
      }
      {...props}
    />
  );
}
