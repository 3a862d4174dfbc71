import { getStringAsync } from 'expo-clipboard';

/** The clipboard's text. It is empty when there is none, and on iOS when the user does not allow it. */
export const readClipboard = (): Promise<string> => getStringAsync();

/** Takes the text that is pasted outside any field, until the returned function is called. Phones have no such paste. */
export const watchPastes: (onPaste: (text: string) => void) => () => void = () => () => {};
