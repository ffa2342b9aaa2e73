import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Note } from '@/types/api';
import { joinDetails } from '@/utils/joinDetails';

interface NoteRowProps {
  note: Note;
  time: string;
}

export const NoteRow = memo(function NoteRow({
  note: { authorName, body },
  time,
}: NoteRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.note}>
      {!isLargeText && <Avatar name={authorName} />}
      <View style={styles.text}>
        <Text variant="metadata" color="textMuted">
          {joinDetails(authorName, time)}
        </Text>
        <Text selectable>{body}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.medium, paddingVertical: SPACING.medium },
  text: { flex: 1, gap: 2 },
});
