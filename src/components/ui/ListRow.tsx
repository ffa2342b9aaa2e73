import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface ListRowProps extends Pick<ViewProps, 'aria-label' | 'style' | 'testID'> {
  /** A decoration, left out at large text. */
  leading?: ReactNode;
  /** A string takes the row's text style; an element is rendered as given. So is `subtitle`. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** The width, at 100% text, below which `trailing` moves under the title. */
  minContentWidth?: number;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  minContentWidth,
  chevron = false,
  onPress,
  disabled,
  style,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <SplitRow trailing={trailing} minContentWidth={minContentWidth}>
        <View style={styles.text}>
          {typeof title === 'string' ? <Text variant="rowTitle">{title}</Text> : title}
          {typeof subtitle === 'string' ? (
            <Text variant="metadata" color="textMuted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
      </SplitRow>
      {chevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...props} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface {...props} disabled={disabled} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: 11,
  },
  text: { gap: 1 },
});
