import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';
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

  if (unavailable) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t`Sign-in unavailable`}
        message={t`The server cannot be reached. You can go on planning on this device.`}
      >
        <Button label={t`Try again`} busy={checking} onPress={check} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Users} title={title} message={message}>
      <Button variant="primary" label={t`Sign in`} onPress={requireSignIn} />
      {children}
    </EmptyState>
  );
}
