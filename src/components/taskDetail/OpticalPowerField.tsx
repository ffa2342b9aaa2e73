import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING, type Tone } from '@/constants/theme';
import {
  formatSignedNumber,
  parseOpticalPower,
  rateOpticalPower,
  suggestNegativePower,
  toggleSign,
  type OpticalPowerRating,
} from '@/utils/taskDetail/opticalPower';
import { formatFieldValue } from '@/utils/tasks/formatFieldValue';
import type { FieldInputProps } from './fieldInputProps';
import { OpticalPowerGauge } from './OpticalPowerGauge';
import { TextInputField } from './TextInputField';

const RATING_TONES: Record<OpticalPowerRating, Tone> = {
  good: 'success',
  marginal: 'warning',
  out_of_range: 'danger',
};
/** Above it, the rating would leave no room for the reading. */
const MAX_INLINE_RATING_FONT_SCALE = 1.2;

/** Has its own sign control, because the iOS number pad has no minus key. */
export function OpticalPowerField(props: FieldInputProps): ReactElement {
  const { field, input, onChange } = props;
  const { t } = useTranslation();
  const isRatingInline = useWindowDimensions().fontScale <= MAX_INLINE_RATING_FONT_SCALE;
  const range = field.acceptableRange;
  const power = parseOpticalPower(field, input);
  const suggestedPower = suggestNegativePower(field, input);
  const rating = range && power !== undefined ? rateOpticalPower(power, range) : undefined;
  const ratingPill = rating && (
    <Pill
      tone={RATING_TONES[rating]}
      icon={rating === 'good' ? Check : undefined}
      label={t(`taskDetail.opticalPower.${rating}`)}
    />
  );
  const formatPower = (value: number): string => formatFieldValue(field, formatSignedNumber(value));

  return (
    <View style={styles.field}>
      <TextInputField
        {...props}
        leading={
          <PressableSurface
            aria-label={t('taskDetail.opticalPower.changeSign')}
            onPress={() => onChange(toggleSign(input))}
            style={styles.signButton}
          >
            <IconBadge icon={Diff} size={34} />
          </PressableSurface>
        }
        trailing={isRatingInline && ratingPill}
      />
      {!isRatingInline && ratingPill && <View style={styles.rating}>{ratingPill}</View>}
      {suggestedPower !== undefined && (
        <Banner
          alert
          tone="warning"
          icon={CircleQuestionMark}
          message={t('taskDetail.opticalPower.signQuestion', { value: formatPower(suggestedPower) })}
        >
          <Button
            size="compact"
            label={t('taskDetail.opticalPower.useNegative', { value: formatSignedNumber(suggestedPower) })}
            onPress={() => onChange(String(suggestedPower))}
          />
        </Banner>
      )}
      {range && <OpticalPowerGauge range={range} power={power} />}
      {range && rating === 'out_of_range' && suggestedPower === undefined && (
        <Text variant="notice" color="warning" style={styles.hint}>
          {t('taskDetail.opticalPower.outOfRangeHint', {
            min: formatSignedNumber(range.min),
            max: formatPower(range.max),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  signButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.medium,
    marginRight: -SPACING.tiny,
  },
  rating: { flexDirection: 'row' },
  hint: { paddingHorizontal: SPACING.tiny },
});
