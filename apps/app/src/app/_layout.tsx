import { I18nProvider } from '@lingui/react';
import { Stack } from 'expo-router';
import { PaywallHost } from '@/features/paywall/PaywallHost';
import { TourHost } from '@/features/tour/TourHost';
import { UpdateBanner } from '@/features/update/UpdateBanner';
import { activateLanguage, i18n } from '@/i18n/setup';
import { deviceRegion } from '@/platform/locale';
import { LayerHost } from '@/ui/layers/Layer';

activateLanguage(deviceRegion());

export default function RootLayout() {
  return (
    <I18nProvider i18n={i18n}>
      <LayerHost>
        <UpdateBanner />
        <Stack screenOptions={{ headerShown: false }} />
        <TourHost />
        <PaywallHost />
      </LayerHost>
    </I18nProvider>
  );
}
