import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Note } from '@/types/api';
import { joinDetails } from '@/utils/joinDetails';

export function NoteThread({ notes }: { notes: Note[] }): ReactElement {
  const { formatDateTime } = useTenantClock();

  return (
    <ListCard>
      {notes.map(({ id, authorName, createdAt, body }) => (
        <View key={id} style={styles.note}>
          <Avatar name={authorName} />
          <View style={styles.text}>
            <Text variant="metadata" color="textMuted">
              {joinDetails(authorName, formatDateTime(createdAt))}
            </Text>
            <Text selectable>{body}</Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.medium, paddingVertical: SPACING.medium },
  text: { flex: 1, gap: 2 },
});
