import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Keeps the field's label in view above it. */
const LABEL_CLEARANCE = 36;

/**
 * The ref for a ScrollView that shrinks when the keyboard opens. iOS keeps the scroll offset of a
 * shrinking view, which can leave the focused input below its lower edge.
 */
export function useScrollToFocusedInput(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const container = scrollView?.getNativeScrollRef();
      if (!container) return;
      // measureLayout ignores the scroll offset, and does not call back for an input elsewhere.
      TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_x, y) =>
        scrollView?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
