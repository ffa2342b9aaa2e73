import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { User } from '@/types/api';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const rolePill = (
    <Pill label={t(`account.role.${user.role}`)} tone={user.role === 'admin' ? 'info' : 'neutral'} />
  );
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size="large" />
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <SplitRow trailing={rolePill}>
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
