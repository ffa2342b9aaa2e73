import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

interface SignInHeaderProps {
  /** Leaves room for a banner above the form. */
  compact: boolean;
}

/** Shrinks where its full size would push the form's buttons out of view. */
export function SignInHeader({ compact }: SignInHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, !isShortScreen && { paddingTop: height * (compact ? 0.04 : 0.08) }]}>
      <View style={[styles.brand, isShortScreen && styles.inlineBrand]}>
        <Logo size={isShortScreen ? 48 : 64} />
        <Text variant="wordmark" role="heading">
          {t('account.appName')}
        </Text>
      </View>
      {!compact && !isLargeText && (
        <Text variant="input" color="textSecondary" style={styles.tagline}>
          {t('account.signIn.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.small, paddingHorizontal: SPACING.tiny, paddingVertical: SPACING.page },
  brand: { gap: SPACING.medium },
  inlineBrand: { flexDirection: 'row', alignItems: 'center' },
  tagline: { maxWidth: 290 },
});
