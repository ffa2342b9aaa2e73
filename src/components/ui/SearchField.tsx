import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStylesHook } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing'> {
  /** Read by screen readers; not shown. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // A placeholder does not wrap, so a long one would be cut off.
      placeholder={isLargeText ? t('common.search') : placeholder}
      {...props}
      leading={<Icon icon={Search} size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      style={[styles.box, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { borderRadius: RADII.round, borderColor: colors.border },
}));
