import { useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export type RegisterField = (name: string) => RefCallback<View>;

interface FieldScroller {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the scroll view's only child, against which the fields are measured. */
  contentRef: RefObject<View | null>;
  registerField: RegisterField;
  scrollToField(name: string): void;
}

export function useScrollToField(): FieldScroller {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>());

  return {
    scrollViewRef,
    contentRef,
    registerField: (name) => (view) => void fieldViews.current.set(name, view),
    scrollToField(name) {
      if (!contentRef.current) return;
      fieldViews.current
        .get(name)
        ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    },
  };
}
