import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../../testing/render";
import { useZoom, ZoomableView } from "./ZoomableView";

function ZoomableScreen() {
  return <ZoomableView zoom={useZoom()} />;
}

test("the screen of a zoomable view has no full-screen back gesture", async () => {
  await renderScreen(<ZoomableScreen />);

  const { props } = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  expect(props.fullScreenSwipeEnabled).toBe("false");
});
