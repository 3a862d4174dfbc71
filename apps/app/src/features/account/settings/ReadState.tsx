import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import type { SWRResponse } from 'swr';
import type { ApiError } from '@/data/api';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { Banner } from '@/ui/Banner';
import { Spinner } from '@/ui/Spinner';
import { describeError } from '../wording';

/** Says why a list from the server is missing or may be out of date. */
export function ReadState<T>({ read }: { read: SWRResponse<T, ApiError> }) {
  const { t } = useLingui();
  const expired = useSession((session) => session?.expired);
  const { data, error } = read;
  if (expired) {
    const action = { label: t`Sign in`, onPress: () => void requireSignIn() };
    return <Banner inset tone="warning" message={t`Your session has ended. Sign in again first.`} action={action} />;
  }
  const retry = { label: t`Try again`, onPress: () => void read.mutate() };
  if (error?.status === 0) {
    const message = data ? t`You are offline. This list may be out of date.` : t`This list needs a connection.`;
    return <Banner inset tone="warning" icon={CloudOff} message={message} action={retry} />;
  }
  if (error) return <Banner inset tone="error" message={describeError(error) ?? ''} action={retry} />;
  return data ? null : <Spinner style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { height: 52 } });
