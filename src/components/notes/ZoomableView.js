import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;

/** The state of a ZoomableView. `toggleZoom` serves a button, for students who cannot pinch. */
export function useZoom() {
  const scale = useSharedValue(1);
  const translation = useSharedValue({ x: 0, y: 0 });

  function resetZoom() {
    "worklet";
    scale.set(1);
    translation.set({ x: 0, y: 0 });
  }

  function toggleZoom() {
    "worklet";
    if (scale.get() > 1) resetZoom();
    else scale.set(STEP_SCALE);
  }

  return { scale, translation, resetZoom, toggleZoom };
}

export function ZoomableView({ zoom: { scale, translation, toggleZoom }, children }) {
  const size = useSharedValue({ width: 0, height: 0 });

  function moveBy(changeX, changeY) {
    "worklet";
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    const { x, y } = translation.get();
    translation.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveBy(0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() => toggleZoom()),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        {/* From iOS 26 a swipe to the right anywhere goes back, which competes with panning. */}
        <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
