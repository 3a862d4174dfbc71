import { dropOutgoing, shareNewFile, writeChunks } from './outgoing-files';
import type { ForgetSavedFiles, SaveFile } from './save-file.types';

export const saveFile: SaveFile = (kind, chunks) => shareNewFile(kind, (file) => writeChunks(file, chunks));

export const forgetSavedFiles: ForgetSavedFiles = () => Promise.resolve().then(() => dropOutgoing());
