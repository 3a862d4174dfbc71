import { useLingui } from '@lingui/react/macro';
import LogIn from 'lucide-react-native/icons/log-in';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { Banner } from '@/ui/Banner';

/** Stays for as long as the server refuses the session. */
export function SessionBanner() {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  if (!useSession((session) => session?.expired)) return null;
  return (
    <Banner
      tone="warning"
      icon={LogIn}
      message={t`Your session has ended. Your edits wait on this device until you sign in again.`}
      action={{ label: t`Sign in`, onPress: () => void requireSignIn() }}
      // The screen below leaves room for the status bar too, and the banner lies over that room.
      style={{ paddingTop: insets.top, marginBottom: -insets.top, zIndex: 1 }}
    />
  );
}
