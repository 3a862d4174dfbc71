import { I18nProvider } from '@lingui/react';
import { Stack } from 'expo-router';
import '@/data/attachments/upkeep';
import '@/data/sync';
import '@/data/upload';
import { SessionBanner } from '@/features/account/SessionBanner';
import { SignInHost } from '@/features/account/SignInHost';
import { NotificationsHost } from '@/features/notifications/hosts';
import { PaywallHost } from '@/features/paywall/PaywallHost';
import { NoticeHost } from '@/features/status/NoticeHost';
import { StorageBanner } from '@/features/status/StorageBanner';
import { TourHost } from '@/features/tour/TourHost';
import { UpdateBanner } from '@/features/update/UpdateBanner';
import { WidgetsHost } from '@/features/widgets/WidgetsHost';
import { activateLanguage, i18n } from '@/i18n/setup';
import { AppRoot } from '@/platform/AppRoot';
import { deviceRegion } from '@/platform/locale';
import { LayerHost } from '@/ui/layers/Layer';
import { useTheme } from '@/ui/theme';

export { CrashScreen as ErrorBoundary } from '@/features/status/CrashScreen';

activateLanguage(deviceRegion());

export default function RootLayout() {
  const { color } = useTheme();
  return (
    <I18nProvider i18n={i18n}>
      <AppRoot>
        <LayerHost>
          <StorageBanner />
          <UpdateBanner />
          <SessionBanner />
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: color.surface } }} />
          <NoticeHost />
          <NotificationsHost />
          <WidgetsHost />
          <TourHost />
          <PaywallHost />
          <SignInHost />
        </LayerHost>
      </AppRoot>
    </I18nProvider>
  );
}
