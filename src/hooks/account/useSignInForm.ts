import { useNetInfo } from '@react-native-community/netinfo';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/useServices';
import { hasProblemCode, isUnreachableError } from '@/services/api/errors';

export interface SignInValues {
  email: string;
  password: string;
}

export type SignInFailure =
  | { reason: 'invalid_credentials' | 'offline' | 'unknown' }
  | { reason: 'rate_limited'; retryAfterMinutes: number };

interface SignInForm extends Pick<UseFormReturn<SignInValues>, 'control' | 'setFocus'> {
  failure: SignInFailure | undefined;
  isSubmitting: boolean;
  submit(): void;
}

function classifyError(error: unknown): SignInFailure {
  if (isUnreachableError(error)) return { reason: 'offline' };
  if (hasProblemCode(error, 'rate_limited'))
    return {
      reason: 'rate_limited',
      retryAfterMinutes: Math.ceil((error.problem.retryAfterSeconds ?? 1) / 60),
    };
  if (hasProblemCode(error, 'invalid_credentials') || hasProblemCode(error, 'validation_failed'))
    return { reason: 'invalid_credentials' };
  return { reason: 'unknown' };
}

export function useSignInForm(initialEmail = '', onSignedIn?: () => void): SignInForm {
  const { sessionManager } = useServices();
  const hasNoNetwork = useNetInfo().isConnected === false;
  const [lastAttempt, setLastAttempt] = useState<{ failure: SignInFailure; hadNoNetwork: boolean }>();
  const { control, setFocus, handleSubmit, formState } = useForm<SignInValues>({
    defaultValues: { email: initialEmail, password: '' },
  });
  const { isSubmitting } = formState;

  async function signIn({ email, password }: SignInValues): Promise<void> {
    setLastAttempt(undefined);
    try {
      await sessionManager.signIn(email.trim(), password);
      onSignedIn?.();
    } catch (error) {
      setLastAttempt({ failure: classifyError(error), hadNoNetwork: hasNoNetwork });
    }
  }

  // A failure says nothing about the next attempt once the network has come or gone.
  const attemptFailure = lastAttempt?.hadNoNetwork === hasNoNetwork ? lastAttempt.failure : undefined;
  return {
    control,
    setFocus,
    isSubmitting,
    failure: attemptFailure ?? (hasNoNetwork ? { reason: 'offline' } : undefined),
    submit() {
      if (!isSubmitting) void handleSubmit(signIn)();
    },
  };
}
