import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaitingMark } from '@/components/queue/WaitingMark';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { UnsentChange } from '@/types/queue';

interface TaskFooterProps {
  /** Marked here, because above the form the mark would move the fields each time it appears. */
  unsentChanges: UnsentChange[];
  caption?: string;
  /** Replaces the caption. */
  error?: string;
  /** The buttons. */
  children: ReactNode;
}

export function TaskFooter({ unsentChanges, caption, error, children }: TaskFooterProps): ReactElement {
  return (
    <>
      {(error || caption || unsentChanges.length > 0) && (
        <View style={styles.status}>
          <Text
            variant={error ? 'notice' : 'metadata'}
            color={error ? 'danger' : 'textMuted'}
            aria-live="polite"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
            style={styles.caption}
          >
            {error ?? caption}
          </Text>
          <WaitingMark changes={unsentChanges} />
        </View>
      )}
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    marginTop: -SPACING.tiny,
    paddingLeft: SPACING.tiny,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
