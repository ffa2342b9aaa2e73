import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { ListCard } from '@/components/ui/ListCard';
import { ReadOnlyField } from '@/components/ui/ReadOnlyField';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Device } from '@/types/api';
import { DeviceRow } from './DeviceRow';

/** The read-only Hardware field, with its label and its empty text. */
export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (devices.length === 0)
    return <ReadOnlyField label={t('devices.hardware')} value={t('devices.noneAssigned')} />;

  return (
    <Field label={t('devices.hardware')}>
      <ListCard style={styles.card}>
        {devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            title={
              <Text variant="serial" color="textMuted" selectable>
                {device.serial}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: RADII.input,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
}));
