import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { formatSignedNumber, type AcceptableRange } from '@/utils/taskDetail/opticalPower';

/** How far the scale extends past each end of the acceptable range, in dB. */
const OVERSHOOT_DB = 3;
const MARKER_SIZE = 18;

interface OpticalPowerGaugeProps {
  range: AcceptableRange;
  power: number | undefined;
}

/** Hidden from screen readers: the field states the rating in words. */
export function OpticalPowerGauge({
  range: { min, max, margin },
  power,
}: OpticalPowerGaugeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scaleMin = min - OVERSHOOT_DB;
  const scaleMax = max + OVERSHOOT_DB;
  const fraction = Math.min(1, Math.max(0, ((power ?? scaleMin) - scaleMin) / (scaleMax - scaleMin)));

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.scale}>
        <View style={[styles.track, power === undefined && styles.idleTrack]}>
          <View style={{ flex: OVERSHOOT_DB, backgroundColor: colors.danger }} />
          <View style={{ flex: margin, backgroundColor: colors.badge }} />
          <View style={{ flex: max - min - margin, backgroundColor: colors.success }} />
          <View style={{ flex: OVERSHOOT_DB, backgroundColor: colors.danger }} />
        </View>
        {power !== undefined && <View style={[styles.marker, { left: `${fraction * 100}%` }]} />}
      </View>
      <View style={styles.labels}>
        {[scaleMin, scaleMax].map((limit) => (
          <Text key={limit} variant="metadata" color="textMuted">
            {formatSignedNumber(limit)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gauge: { gap: 2, paddingHorizontal: SPACING.tiny },
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.round },
  idleTrack: { opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
