import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import type { SignInValues } from '@/hooks/account/useSignInForm';

interface EmailFieldProps {
  control: Control<SignInValues>;
  onSubmit: () => void;
}

export function EmailField({ control, onSubmit }: EmailFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'email',
    rules: { validate: (email) => email.trim() !== '' || t('account.signIn.emailRequired') },
  });
  return (
    <TextField
      ref={ref}
      label={t('account.signIn.email')}
      value={value}
      error={fieldState.error?.message}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
