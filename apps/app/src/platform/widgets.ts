import { Platform } from 'react-native';
import type { Widgets } from './widgets.types';

export const widgets: Widgets = {
  isAvailable: true,
  // iOS draws every entry of a timeline ahead, within little memory.
  daysAhead: 30,
  async show(days) {
    // Loading the iOS side asks for native views that Android lacks.
    const { show } = Platform.OS === 'ios' ? await import('./widgets/ios') : await import('./widgets/android');
    await show(days);
  },
};
