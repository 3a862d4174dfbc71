import { router, type Href } from 'expo-router';

/** `home` is for a page that was opened by its address, and so has none before it. */
export const goBack = (home: Href): void => (router.canGoBack() ? router.back() : router.replace(home));
