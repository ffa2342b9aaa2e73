import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Device } from '@/types/api';
import { DeviceRow } from './DeviceRow';
import { SerialText } from './SerialText';

/** The read-only, greyed list of a task's devices. */
export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const styles = useStyles();
  return (
    <ListCard style={styles.card}>
      {devices.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          title={<SerialText serial={device.serial} color="textMuted" selectable />}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: RADII.input,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
}));
