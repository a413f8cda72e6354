import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";

import { IconSquare } from "./IconSquare";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

/**
 * A menu of `actions` ({label, description?, icon, tone?, onPress}). Keep it mounted and toggle
 * `visible`: an action runs after the sheet closes, because iOS presents one modal at a time.
 */
export function ActionSheet({ visible, actions, onClose, ...props }) {
  const selectedActionRef = useRef(null);

  const runSelectedAction = useCallback(() => {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }, []);

  // On iOS this effect precedes the native dismissal, so a picker would open on the closing sheet.
  useEffect(() => {
    if (!visible && Platform.OS !== "ios") runSelectedAction();
  }, [visible, runSelectedAction]);

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} onDismiss={runSelectedAction} {...props}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.tone === "danger" ? "danger" : "text"}
            subtitle={action.description}
            leading={<IconSquare isTinted icon={action.icon} tone={action.tone} />}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
