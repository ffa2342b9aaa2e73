import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says when the region appears, and each time that this text changes. */
  announcement: string | undefined;
}

/** Content that a screen reader speaks without being focused. iOS ignores `aria-live`. */
export function LiveRegion({ announcement, ...props }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  return <View aria-live="polite" {...props} />;
}
