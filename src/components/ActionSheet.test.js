import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { pressControl } from "../../testing/actions";
import { renderScreen } from "../../testing/render";
import { ActionSheet } from "./ActionSheet";

function PhotoMenu({ onPick }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: "Choose a photo", icon: "images", onPress: onPick }];

  return (
    <ActionSheet
      title="Photo"
      visible={isVisible}
      actions={actions}
      onClose={() => setIsVisible(false)}
    />
  );
}

test("the selected action runs once, after the sheet has closed", async () => {
  const findSheetTitle = jest.fn(() => screen.queryByText("Photo"));
  await renderScreen(<PhotoMenu onPick={findSheetTitle} />);

  await pressControl("button", "Choose a photo");

  expect(findSheetTitle.mock.results).toEqual([{ type: "return", value: null }]);
});

test("closing the sheet runs no action", async () => {
  const onPick = jest.fn();
  await renderScreen(<PhotoMenu onPick={onPick} />);

  await pressControl("button", "Close");

  expect(onPick).not.toHaveBeenCalled();
});
