import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';
import { Unreachable } from './Unreachable';
import { checkServer, serverUrl } from '@/data/server';
import { requireSignIn } from '@/data/sign-in';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface SignInFirstProps {
  title: string;
  message: string;
  /** Other ways on. */
  children?: ReactNode;
}

/** Offers to sign in, or says that the server cannot be reached. */
export function SignInFirst({ title, message, children }: SignInFirstProps) {
  const { t } = useLingui();
  const [unavailable, setUnavailable] = useState(false);
  const [checking, setChecking] = useState(false);
  const check = useCallback(() => {
    setChecking(true);
    void checkServer()
      .then(() => false)
      // A phone that has no server yet is asked for one when signing in.
      .catch(() => serverUrl() !== null)
      .then(setUnavailable)
      .finally(() => setChecking(false));
  }, []);
  useFocusEffect(check);

  if (unavailable) return <Unreachable busy={checking} onRetry={check} />;
  return (
    <EmptyState icon={Users} title={title} message={message}>
      <Button variant="primary" label={t`Sign in`} onPress={requireSignIn} />
      {children}
    </EmptyState>
  );
}
