import { useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { playDragHaptic } from '@/services/haptics';

// Long enough for the UI thread to see both states of `isTouchActiveNative`.
const REPLAYED_TOUCH_DURATION_MS = 100;

interface DragValues {
  activeIndexAnim: SharedValue<number>;
  touchTranslate: SharedValue<number>;
  isTouchActiveNative: SharedValue<boolean>;
}

interface DragGesture {
  listProps: {
    onAnimValInit: (values: DragValues) => void;
    onDragBegin: () => void;
    onPlaceholderIndexChange: () => void;
    onDragEnd: (indexes: { from: number; to: number }) => void;
  };
  /** Call after a tap on a handle, which also began a drag. */
  endTap: () => void;
}

/**
 * Calls `onMove` when a drag changes the order.
 * react-native-draggable-flatlist 4.0.3 resets its state only after such a change, so a tap would
 * freeze the list or leak into the next gesture. Remove the writes to `DragValues` once it does not.
 */
export function useDragGesture(onMove: (fromIndex: number, toIndex: number) => void): DragGesture {
  const valuesRef = useRef<DragValues>(null);
  return {
    listProps: {
      onAnimValInit(values) {
        valuesRef.current = values;
      },
      onDragBegin() {
        valuesRef.current?.touchTranslate.set(0);
        playDragHaptic();
      },
      onPlaceholderIndexChange: playDragHaptic,
      onDragEnd({ from, to }) {
        // Auto-scrolling can change `to` during a tap near the edge of the list.
        const isTap = valuesRef.current?.touchTranslate.get() === 0;
        if (isTap || from === to) valuesRef.current?.activeIndexAnim.set(-1);
        else onMove(from, to);
      },
    },
    endTap() {
      // The list ends a drag when it sees the touch end, and misses a touch shorter than a frame.
      valuesRef.current?.isTouchActiveNative.set(true);
      setTimeout(
        () => valuesRef.current?.isTouchActiveNative.set(false),
        REPLAYED_TOUCH_DURATION_MS,
      );
    },
  };
}
