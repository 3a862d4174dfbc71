import { I18nProvider } from '@lingui/react';
import { Stack } from 'expo-router';
import { activateLanguage, i18n } from '@/i18n/setup';
import { deviceRegion } from '@/platform/locale';
import { LayerHost } from '@/ui/layers/Layer';

activateLanguage(deviceRegion());

export default function RootLayout() {
  return (
    <I18nProvider i18n={i18n}>
      <LayerHost>
        <Stack screenOptions={{ headerShown: false }} />
      </LayerHost>
    </I18nProvider>
  );
}
