import { zipOf } from '@team-gantt/core/formats/export/zip';
import { saveFile } from './save-file';
import { ZIP_MIME, type SaveZip } from './zip.types';

export const saveZip: SaveZip = (name, entries) => saveFile({ name, mime: ZIP_MIME }, zipOf(entries));
