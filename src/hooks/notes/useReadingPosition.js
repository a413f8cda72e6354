import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAdapters } from "../../device/AdapterContext";
import { getStartLocation, isNewerPosition } from "../../domain/reading";
import { savePosition } from "../../services/notes.service";
import { useSessionStore } from "../../store/session.store";
import { getUserValue, setUserValue } from "../../store/userValues.store";

const SYNC_DELAY_MS = 1500;
// Smaller movements within a section are not worth a write to storage.
const MIN_OFFSET_CHANGE = 0.05;

const getStorageKey = (noteId) => `notes.position.${noteId}`;

export function deleteLocalPosition(noteId) {
  return setUserValue(getStorageKey(noteId), undefined);
}

/** Returns a function that stores a position at once and queues it when scrolling pauses. */
function usePositionWriter(note) {
  const { clock } = useAdapters();
  const timerRef = useRef(null);

  function syncPosition() {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    const position = getUserValue(getStorageKey(note.id));
    if (position && useSessionStore.getState().status === "signedIn") savePosition(note, position);
  }

  const syncPendingPosition = useEffectEvent(() => timerRef.current !== null && syncPosition());
  useEffect(() => () => syncPendingPosition(), []);

  return function writePosition({ index, offset }) {
    const readAt = clock.getNow().toISOString();
    setUserValue(getStorageKey(note.id), { sectionId: note.sections[index].id, offset, readAt });
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(syncPosition, SYNC_DELAY_MS);
  };
}

/**
 * Tracks where the student is in `note`. A view opens at `target` and is remounted when
 * `target.key` changes; it calls `reportLocation` as it scrolls. `jumpTo` sets a new target.
 */
export function useReadingPosition(note, linkedSectionId) {
  const writePosition = usePositionWriter(note);
  const [localPosition] = useState(() => getUserValue(getStorageKey(note.id)));
  // Until the student moves, a refetch may still bring a newer position from another phone.
  const latestPosition = isNewerPosition(localPosition, note.position)
    ? localPosition
    : note.position;
  const start = getStartLocation(note.sections, linkedSectionId, latestPosition);
  const [chosenTarget, setChosenTarget] = useState(null);
  const [readIndex, setReadIndex] = useState(null);
  const lastLocationRef = useRef(null);
  const jumpCountRef = useRef(0);
  const target = chosenTarget ?? { ...start, key: `start-${start.index}-${start.offset}` };

  function reportLocation(location) {
    const last = lastLocationRef.current ?? target;
    const offsetChange = Math.abs(location.offset - last.offset);
    if (location.index === last.index && offsetChange < MIN_OFFSET_CHANGE) return;
    lastLocationRef.current = location;
    setChosenTarget(target);
    setReadIndex(location.index);
    writePosition(location);
  }

  function jumpTo(index) {
    const location = { index, offset: 0 };
    lastLocationRef.current = location;
    setChosenTarget({ ...location, key: `jump-${++jumpCountRef.current}` });
    setReadIndex(index);
    writePosition(location);
  }

  const recordOpening = useEffectEvent(() => {
    // A note that fits on one screen is never scrolled, yet it has been read.
    if (!localPosition && !note.position) writePosition(target);
    // The app was closed before the last position was queued.
    else if (isNewerPosition(localPosition, note.position)) savePosition(note, localPosition);
  });
  useEffect(() => recordOpening(), []);

  return { target, index: readIndex ?? target.index, reportLocation, jumpTo };
}
