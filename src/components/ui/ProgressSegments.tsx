import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Beyond this count the gaps narrow, so that they do not crowd out the segments. */
const MAX_SPACED_SEGMENTS = 16;
/** Beyond this count a segment stands for several units, so that a long list mounts a bounded number of views. */
const MAX_SEGMENTS = 40;

interface ProgressSegmentsProps {
  /** Read by screen readers; not shown. */
  label: string;
  completedCount: number;
  totalCount: number;
  /** Uses the colours for a hero card. */
  onAccent?: boolean;
}

export function ProgressSegments({
  label,
  completedCount,
  totalCount,
  onAccent = false,
}: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();
  const completedColor = onAccent ? colors.onAccent : colors.accentText;
  const remainingColor = onAccent ? colors.onAccentSurface : colors.border;
  const segmentCount = Math.min(totalCount, MAX_SEGMENTS);
  const completedSegmentCount = Math.floor((completedCount * segmentCount) / totalCount);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[styles.track, totalCount > MAX_SPACED_SEGMENTS && styles.denseTrack]}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedSegmentCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.tiny },
  denseTrack: { gap: 1 },
  segment: { flex: 1, height: 5, borderRadius: RADII.round },
});
