import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Device } from '@/types/api';

const BADGE_SIZE = 84;

export function CurrentOntCard({ ont }: { ont: Device | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconBadge icon={HardDrive} size={BADGE_SIZE} />
      <Text variant={ont ? 'serialTitle' : 'title'} selectable={ont !== undefined} style={styles.centered}>
        {ont?.serial ?? t('swap.current.noneTitle')}
      </Text>
      <View style={styles.details}>
        <Text color="textSecondary" style={styles.centered}>
          {ont?.model ?? t('swap.current.noneMessage')}
        </Text>
        {ont && <Pill tone="success" label={t('swap.installed')} />}
      </View>
    </Card>
  );
}

interface CurrentOntChoiceProps {
  onts: Device[];
  selectedId: string | undefined;
  error: string | undefined;
  onSelect: (ont: Device) => void;
}

export function CurrentOntChoice({ onts, selectedId, error, onSelect }: CurrentOntChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('swap.current.pick')} error={error}>
      <ListCard role="radiogroup" aria-label={t('swap.current.pick')}>
        {onts.map((ont) => (
          <PressableSurface
            key={ont.id}
            role="radio"
            aria-checked={ont.id === selectedId}
            onPress={() => onSelect(ont)}
          >
            <DeviceRow
              device={ont}
              trailing={
                ont.id === selectedId ? (
                  <Pill tone="warning" icon={Check} label={t('swap.comingOut')} />
                ) : (
                  <Icon icon={Circle} size={22} color="borderStrong" />
                )
              }
            />
          </PressableSurface>
        ))}
      </ListCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.medium, paddingVertical: 28 },
  centered: { flexShrink: 1, textAlign: 'center' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: -SPACING.tiny,
  },
});
