import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { KEYBOARD_OFFSET } from '@/constants/layout';

interface FocusScrollProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns the props of a scroll view that shrinks when the keyboard opens. iOS reveals the focused
 * field before the view shrinks, so this scrolls to it again afterwards.
 */
export function useScrollToFocusedField(): FocusScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const nativeScrollView = scrollRef.current?.getNativeScrollRef();
      if (!nativeScrollView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        nativeScrollView,
        (_left, fieldTop, _width, fieldHeight) => {
          const y = fieldTop + fieldHeight + KEYBOARD_OFFSET - viewportRef.current.height;
          if (y > viewportRef.current.top) scrollRef.current?.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };
}
