import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SerialText } from '@/components/devices/SerialText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Device } from '@/types/api';

const BADGE_SIZE = 84;

export function CurrentOntCard({ ont }: { ont: Device | undefined }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconBadge icon={HardDrive} size={BADGE_SIZE} />}
      {ont ? (
        <SerialText variant="serialTitle" serial={ont.serial} selectable style={styles.centered} />
      ) : (
        <Text variant="title" style={styles.centered}>
          {t('swap.current.noneTitle')}
        </Text>
      )}
      <View style={styles.details}>
        <Text color="textSecondary" style={styles.centered}>
          {ont?.model ?? t('swap.current.noneMessage')}
        </Text>
        {ont && <Pill tone="success" label={t('swap.installed')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.medium, paddingVertical: 28 },
  centered: { maxWidth: '100%', textAlign: 'center' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: -SPACING.tiny,
  },
});
