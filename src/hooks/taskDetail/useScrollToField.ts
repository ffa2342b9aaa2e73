import { useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export type RegisterField = (name: string) => RefCallback<View>;

interface FieldScroller {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the scroll view's child that holds the fields. At large text, the screen's title precedes it. */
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
      const content = contentRef.current;
      const field = fieldViews.current.get(name);
      content?.measure((_contentX, contentY) =>
        field?.measureLayout(content, (_fieldX, fieldY) =>
          scrollViewRef.current?.scrollTo({ y: contentY + fieldY }),
        ),
      );
    },
  };
}
