import '@/platform/lazy-code';
import { I18nProvider } from '@lingui/react';
import { useLanguage } from '@/data/appearance';
import '@/data/attachments/upkeep';
import '@/data/sync';
import '@/data/upload';
import { SessionBanner } from '@/features/account/SessionBanner';
import { SignInHost } from '@/features/account/SignInHost';
import { NotificationsHost } from '@/features/notifications/hosts';
import { PaywallHost } from '@/features/paywall/PaywallHost';
import { Pages } from '@/features/shell/Pages';
import { NoticeHost, NoticeOverLayer } from '@/features/status/NoticeHost';
import { StorageBanner } from '@/features/status/StorageBanner';
import { TourHost } from '@/features/tour/TourHost';
import { UpdateBanner } from '@/features/update/UpdateBanner';
import { WidgetsHost } from '@/features/widgets/WidgetsHost';
import { i18n } from '@/i18n/setup';
import { AppRoot } from '@/platform/AppRoot';
import { DirectionRoot } from '@/ui/DirectionRoot';
import { LayerHost } from '@/ui/layers/Layer';

export { CrashScreen as ErrorBoundary } from '@/features/status/CrashScreen';

export default function RootLayout() {
  // Screens keep words in memos, so another language draws them anew.
  const language = useLanguage();
  return (
    <I18nProvider i18n={i18n}>
      <AppRoot>
        <DirectionRoot>
          <LayerHost overlay={<NoticeOverLayer />}>
            <StorageBanner />
            <UpdateBanner />
            <SessionBanner />
            <Pages key={language} />
            <NoticeHost />
            <NotificationsHost />
            <WidgetsHost />
            <TourHost />
            <PaywallHost />
            <SignInHost />
          </LayerHost>
        </DirectionRoot>
      </AppRoot>
    </I18nProvider>
  );
}
