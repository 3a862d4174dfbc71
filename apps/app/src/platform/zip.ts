import { Directory, File } from 'expo-file-system';
import { zip } from 'react-native-zip-archive';
import { shareNewFile, writeChunks } from './outgoing-files';
import { ZIP_MIME, type SaveZip } from './zip.types';

/** The library takes `file://` off a URI, but leaves its escapes in. */
const pathOf = ({ uri }: File | Directory) => decodeURIComponent(new URL(uri).pathname);

/** The library zips only what is on disk, so the entries are laid out in a folder first. */
export const saveZip: SaveZip = (name, entries, signal) =>
  shareNewFile({ name, mime: ZIP_MIME }, async (file) => {
    const folder = new Directory(file.parentDirectory, 'entries');
    folder.create();
    for await (const { path, bytes } of entries) await writeChunks(new File(folder, ...path), [bytes]);
    await zip(pathOf(folder), pathOf(file), { signal });
    folder.delete();
  });
