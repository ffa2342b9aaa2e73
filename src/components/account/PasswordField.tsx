import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { SignInValues } from '@/hooks/account/useSignInForm';

interface PasswordFieldProps {
  control: Control<SignInValues>;
  invalid: boolean;
  onSubmit: () => void;
}

export function PasswordField({ control, invalid, onSubmit }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'password',
    rules: { required: t('account.signIn.passwordRequired') },
  });
  return (
    <TextField
      ref={ref}
      label={t('account.signIn.password')}
      value={value}
      error={fieldState.error?.message}
      invalid={invalid}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="plain"
          label={t(isRevealed ? 'account.signIn.hidePassword' : 'account.signIn.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
