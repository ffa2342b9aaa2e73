import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { WaitingMark } from '@/components/queue/WaitingMark';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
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
  // On a small phone, the keyboard and a status line together would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasStatus = Boolean(error ?? caption) || unsentChanges.length > 0;
  return (
    <>
      {hasStatus && !isKeyboardVisible && (
        <LiveRegion announcement={error} style={styles.status}>
          <Text
            variant={error ? 'notice' : 'metadata'}
            color={error ? 'danger' : 'textMuted'}
            numberOfLines={3}
            style={styles.caption}
          >
            {error ?? caption}
          </Text>
          <WaitingMark changes={unsentChanges} />
        </LiveRegion>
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
