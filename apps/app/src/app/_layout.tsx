import { I18nProvider } from '@lingui/react';
import { Stack } from 'expo-router';
import { i18n } from '@/i18n/setup';

export default function RootLayout() {
  return (
    <I18nProvider i18n={i18n}>
      <Stack screenOptions={{ headerShown: false }} />
    </I18nProvider>
  );
}
