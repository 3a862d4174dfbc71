import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Gives a view the browser's own tooltip, since react-native-web does not pass `title` on. */
export function useTooltip(view: RefObject<View | null>, text: string): void {
  useEffect(() => {
    if (Platform.OS === 'web') (view.current as unknown as HTMLElement | null)?.setAttribute('title', text);
  }, [view, text]);
}
