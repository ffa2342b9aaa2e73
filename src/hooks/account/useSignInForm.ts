import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useHasNoNetwork } from '@/hooks/networkState';
import { useServices } from '@/hooks/useServices';
import { hasProblemCode, isUnreachableError } from '@/services/api/errors';
import {
  requestSignOnSession,
  SignOnRefusedError,
  type SignOnRefusal,
} from '@/services/sso/requestSignOnSession';

export interface SignInValues {
  email: string;
  password: string;
}

export type SignInFailure =
  | { reason: 'invalid_credentials' | 'offline' | 'unknown' }
  | { reason: 'rate_limited'; retryAfterMinutes: number }
  | { reason: 'sign_on'; refusal: SignOnRefusal | 'not_configured' };

interface SignInForm extends Pick<UseFormReturn<SignInValues>, 'control' | 'setFocus'> {
  failure: SignInFailure | undefined;
  isSubmitting: boolean;
  isSigningOn: boolean;
  submitPassword(): void;
  /** Starts the company's single sign-on, which needs only the email. */
  startSignOn(): void;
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

function classifySignOnError(error: unknown): SignInFailure {
  if (error instanceof SignOnRefusedError) return { reason: 'sign_on', refusal: error.refusal };
  if (hasProblemCode(error, 'sso_not_configured') || hasProblemCode(error, 'validation_failed'))
    return { reason: 'sign_on', refusal: 'not_configured' };
  if (hasProblemCode(error, 'sso_provider_unavailable'))
    return { reason: 'sign_on', refusal: 'provider_error' };
  if (hasProblemCode(error, 'sso_code_invalid')) return { reason: 'sign_on', refusal: 'expired' };
  return classifyError(error);
}

export function useSignInForm(initialEmail = '', onSignedIn?: () => void): SignInForm {
  const services = useServices();
  const { sessionManager } = services;
  const hasNoNetwork = useHasNoNetwork();
  const [lastAttempt, setLastAttempt] = useState<{ failure: SignInFailure; hadNoNetwork: boolean }>();
  const [isSigningOn, setIsSigningOn] = useState(false);
  const { control, setFocus, handleSubmit, formState, clearErrors, getValues, trigger } =
    useForm<SignInValues>({
      // A sign-on validates the email without submitting, and its error must still clear on typing.
      mode: 'onChange',
      defaultValues: { email: initialEmail, password: '' },
    });
  const { isSubmitting } = formState;
  const isBusy = isSubmitting || isSigningOn;

  async function signIn({ email, password }: SignInValues): Promise<void> {
    setLastAttempt(undefined);
    try {
      await sessionManager.signIn(email.trim(), password);
      onSignedIn?.();
    } catch (error) {
      setLastAttempt({ failure: classifyError(error), hadNoNetwork: hasNoNetwork });
    }
  }

  async function signOn(): Promise<void> {
    setLastAttempt(undefined);
    setIsSigningOn(true);
    clearErrors('password');
    try {
      if (!(await trigger('email', { shouldFocus: true }))) return;
      Keyboard.dismiss();
      await sessionManager.startSession(await requestSignOnSession(services, getValues('email').trim()));
      onSignedIn?.();
    } catch (error) {
      setLastAttempt({ failure: classifySignOnError(error), hadNoNetwork: hasNoNetwork });
    } finally {
      setIsSigningOn(false);
    }
  }

  // A failure says nothing about the next attempt once the network has come or gone.
  const attemptFailure = lastAttempt?.hadNoNetwork === hasNoNetwork ? lastAttempt.failure : undefined;
  return {
    control,
    setFocus,
    isSubmitting,
    isSigningOn,
    failure: attemptFailure ?? (hasNoNetwork ? { reason: 'offline' } : undefined),
    submitPassword() {
      if (!isBusy) void handleSubmit(signIn)();
    },
    startSignOn() {
      if (!isBusy) void signOn();
    },
  };
}
