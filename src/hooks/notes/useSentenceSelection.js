import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { playSelectionHaptic } from "../../components/haptics";
import { listSentences } from "../../components/richText/markdownParser";
import { toggleSentence } from "../../domain/reading";

/** A run of sentences within one block of text: `{blockId, markdown, isInline, range}` or null. */
export function useSentenceSelection() {
  const [selection, setSelection] = useState(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  // The text may have been corrected on another screen.
  useFocusEffect(clearSelection);

  const pressSentence = useCallback((block, index) => {
    playSelectionHaptic();
    setSelection((current) => {
      const range = toggleSentence(
        current?.blockId === block.blockId ? current.range : null,
        index,
      );
      return range && { ...block, range };
    });
  }, []);

  function getSelectedText() {
    const { markdown, isInline, range } = selection;
    return listSentences(markdown, isInline)
      .slice(range.start, range.end + 1)
      .join(" ");
  }

  return { selection, pressSentence, getSelectedText, clearSelection };
}
