import { Platform } from 'react-native';
import { mirrorKey } from './direction';

/** The part of a browser's key event that controls use. */
export interface KeyEvent {
  nativeEvent: {
    key: string;
    keyCode?: number;
    isComposing?: boolean;
    shiftKey?: boolean;
    ctrlKey?: boolean;
    metaKey?: boolean;
    altKey?: boolean;
  };
  preventDefault(): void;
  stopPropagation(): void;
}

/** Whether an input method owns the key. Safari ends the composition first, and leaves only the code 229 as a sign. */
export const isImeKey = ({ isComposing, keyCode }: KeyEvent['nativeEvent']): boolean =>
  isComposing === true || keyCode === 229;

export type KeyMap = Partial<Record<string, (event: KeyEvent) => void>>;

/**
 * A handler that runs the action named by `event.key`, and keeps that key from the browser and from outer views.
 * It leaves alone the Enter that confirms an input method's word, as `onSubmitEditing` does.
 */
export const handleKeys = (actions: KeyMap) => (event: KeyEvent) => {
  const action = actions[mirrorKey(event.nativeEvent.key)];
  if (!action || isImeKey(event.nativeEvent) || event.nativeEvent.altKey) return;
  event.preventDefault();
  event.stopPropagation();
  action(event);
};

/** Props that only react-native-web knows, to spread on a view. */
export const webProps = (props: Record<string, unknown>): object => (Platform.OS === 'web' ? props : {});

export const keyProps = (actions: KeyMap): object => webProps({ onKeyDown: handleKeys(actions) });
