import { render } from "@testing-library/react-native";
import { Pressable, TextInput, View } from "react-native";

import { listAccessibilityFaults } from "./accessibility";

const BUTTON = <Pressable role="button" aria-label="Save" />;

const listFaults = (element) => listAccessibilityFaults(render(element).toJSON());

test("a button with a role and a name has no fault", () => {
  expect(listFaults(BUTTON)).toEqual([]);
});

test.each([
  { fault: 'button "" has no name', element: <Pressable role="button" /> },
  { fault: 'TextInput "" has no name', element: <TextInput /> },
  { fault: 'View "Save" has no role', element: <Pressable aria-label="Save" /> },
  {
    fault: 'switch "Sound" has no checked state',
    element: <Pressable role="switch" aria-label="Sound" />,
  },
  {
    fault: 'button "Save" is inside an accessible view',
    element: <View accessible>{BUTTON}</View>,
  },
])("reports that $fault", ({ fault, element }) => {
  expect(listFaults(element)).toEqual([expect.stringContaining(fault)]);
});
