import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { User } from '@/types/api';
import { RolePill } from './RolePill';

const MIN_NAME_WIDTH = 140;

export function ProfileCard({ user }: { user: User }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <Avatar name={user.name} size="large" />}
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <SplitRow trailing={<RolePill role={user.role} />} minContentWidth={MIN_NAME_WIDTH}>
            <Text variant="rowTitle">{user.name}</Text>
          </SplitRow>
        </View>
        <Text variant="metadata" color="textMuted">
          {user.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  details: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row' },
});
