import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getScrollLocation } from "../../domain/reading";
import { GUTTER, SPACING } from "../../theme";
import { Divider } from "../ListGroup";

// FlashList repeats its own initial scroll for 100 ms after loading, undoing any other.
const INITIAL_SCROLL_DURATION_MS = 150;

/**
 * A virtualised list of `sections` that opens at `target` ({index, offset}) and calls
 * `onLocationChange` with the same shape as it scrolls. `footer` ends the last section.
 */
export function SectionList({ sections, target, renderSection, footer, onLocationChange }) {
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const [{ index: startIndex, offset: startOffset }] = useState(target);
  const [listHeight, setListHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPositioned, setIsPositioned] = useState(startIndex === 0 && startOffset === 0);

  useEffect(() => {
    if (!isLoaded || isPositioned) return;
    const timer = setTimeout(async () => {
      const viewOffset = listRef.current.getLayout(startIndex).height * startOffset;
      await listRef.current.scrollToIndex({ index: startIndex, viewOffset, animated: false });
      setIsPositioned(true);
    }, INITIAL_SCROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isPositioned, startIndex, startOffset]);

  function handleScroll({ nativeEvent }) {
    // A hidden list can still emit a trailing scroll event, with an offset of 0.
    if (!isPositioned || !isFocused) return;
    const list = listRef.current;
    const location = getScrollLocation(
      sections.map((_, index) => list.getLayout(index)),
      nativeEvent.contentOffset.y - list.getFirstItemOffset(),
    );
    onLocationChange(location);
  }

  // The last section fills the screen, so that every section can scroll to the top.
  function renderItem({ index }) {
    const isLast = index === sections.length - 1;
    return (
      <View style={[styles.section, isLast && { minHeight: listHeight }]}>
        {renderSection(index)}
        <Divider />
        {isLast && footer}
      </View>
    );
  }

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={sections}
        keyExtractor={({ id }) => id}
        initialScrollIndex={startIndex || undefined}
        renderItem={renderItem}
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  section: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
