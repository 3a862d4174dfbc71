import { useLingui } from '@lingui/react/macro';
import LogIn from 'lucide-react-native/icons/log-in';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { AppBanner } from '@/ui/Banner';

/** Stays for as long as the server refuses the session. */
export function SessionBanner() {
  const { t } = useLingui();
  if (!useSession((session) => session?.expired)) return null;
  return (
    <AppBanner
      tone="warning"
      icon={LogIn}
      message={t`Your session has ended. Your edits wait on this device until you sign in again.`}
      action={{ label: t`Sign in`, onPress: () => void requireSignIn() }}
    />
  );
}
