import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, SPACING } from "../../theme";
import { Divider } from "../ListGroup";

// FlashList repeats its own initial scroll for 100 ms after loading, undoing any other.
const INITIAL_SCROLL_DURATION_MS = 150;
// A section becomes the current one once its top is this close to the top of the list.
const READING_LINE_OFFSET = 48;

function getLocation(list, scrollOffset, sectionCount) {
  const top = scrollOffset - list.getFirstItemOffset();
  let index = 0;
  while (index + 1 < sectionCount && list.getLayout(index + 1).y <= top + READING_LINE_OFFSET) {
    index += 1;
  }
  const { y, height } = list.getLayout(index);
  return { index, offset: Math.min(1, Math.max(0, (top - y) / height)) };
}

/**
 * A virtualised list of `sections` that opens at `target` ({index, offset}) and calls
 * `onLocationChange` with the same shape as it scrolls. `footer` ends the last section.
 */
export function SectionList({ sections, target, renderSection, footer, onLocationChange }) {
  const listRef = useRef(null);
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
    if (!isPositioned) return;
    onLocationChange(getLocation(listRef.current, nativeEvent.contentOffset.y, sections.length));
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
