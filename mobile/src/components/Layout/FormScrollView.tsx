import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** The scroll offset leaves this much above a field, for its label. */
const labelHeight = 40;

/** Scrolls the focused field to the top when the keyboard opens, so its error and buttons show. */
export function FormScrollView(scrollViewProps: Omit<ScrollViewProps, 'onLayout'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    // The callback is not called for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - labelHeight) }),
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      // On Android the view shrinks only after keyboardDidShow, and can't scroll that far before.
      onLayout={() => Keyboard.isVisible() && scrollToFocusedField()}
      {...scrollViewProps}
    />
  );
}
