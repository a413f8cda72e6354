import { useEffect, useRef } from "react";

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

  useEffect(() => {
    if (!visible && selectedActionRef.current) {
      const action = selectedActionRef.current;
      selectedActionRef.current = null;
      action.onPress();
    }
  }, [visible]);

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} {...props}>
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
