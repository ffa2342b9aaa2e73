import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

/** The title of a screen as the first item of its scrolling content, where it wraps without a line limit. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="metadata" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
