import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SPACING } from '@/constants/theme';
import type { Device } from '@/types/api';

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
            style={styles.option}
          >
            <DeviceRow
              device={ont}
              trailing={ont.id === selectedId && <Pill tone="warning" label={t('swap.comingOut')} />}
              style={styles.device}
            />
            {ont.id === selectedId ? (
              <Icon icon={CircleCheck} size={22} color="warning" />
            ) : (
              <Icon icon={Circle} size={22} color="borderStrong" />
            )}
          </PressableSurface>
        ))}
      </ListCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  device: { flex: 1 },
});
