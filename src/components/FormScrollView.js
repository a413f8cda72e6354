import { useImperativeHandle, useRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";

// Leaves room for the hint or error below the input.
const INPUT_CLEARANCE = 40;

/**
 * A ScrollView that keeps the focused input visible when the keyboard shrinks the viewport or the
 * input grows. Android's ScrollView does that by itself.
 */
export function FormScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);
  useImperativeHandle(ref, () => scrollViewRef.current);

  function revealFocusedInput() {
    const scrollView = scrollViewRef.current;
    // measureLayout skips the callback for an input outside this view, such as one in a footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (x, y, width, height) => {
        const offset = Math.min(y, y + height + INPUT_CLEARANCE - viewportHeightRef.current);
        if (offset > scrollOffsetRef.current) scrollView.scrollTo({ y: offset, animated: false });
      },
    );
  }

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function recordScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === "ios" && {
        onLayout: handleLayout,
        onContentSizeChange: revealFocusedInput,
        onScroll: recordScrollOffset,
      })}
      {...props}
    />
  );
}
