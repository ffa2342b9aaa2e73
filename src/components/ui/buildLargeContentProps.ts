import type { ViewProps } from 'react-native';

/** For a control that does not scale fully: at accessibility text sizes, iOS enlarges `title` on a long press. */
export function buildLargeContentProps(title: string | undefined): ViewProps {
  return { accessibilityShowsLargeContentViewer: true, accessibilityLargeContentTitle: title };
}
