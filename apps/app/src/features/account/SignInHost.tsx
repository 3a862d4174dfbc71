import { useLingui } from '@lingui/react/macro';
import { useSignInRequest } from '@/data/sign-in';
import { Sheet } from '@/ui/Sheet';
import { Unavailable } from './Unavailable';
import { useScreens } from './use-screens';

function SignIn({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { screens, failed, retry } = useScreens();
  if (screens) return <screens.SignInSheet onClose={onClose} />;
  if (!failed) return null;
  return (
    <Sheet title={t`Sign in`} onClose={onClose}>
      <Unavailable onRetry={retry} />
    </Sheet>
  );
}

export function SignInHost() {
  const request = useSignInRequest();
  return request && <SignIn onClose={() => request.close()} />;
}
