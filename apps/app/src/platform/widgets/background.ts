import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

// Android starts the script without any screen to redraw a widget, so no route can register this.
if (Platform.OS === 'android') registerWidgetTaskHandler(async (task) => (await import('./android')).redraw(task));
