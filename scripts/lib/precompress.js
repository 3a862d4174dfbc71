import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from './files.js';

const TEXT = /\.(js|css|html|json|svg|webmanifest)$/;

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  // The best quality is ten times slower, which only pays for what every visitor loads.
  const quality = file.endsWith('.json') ? 6 : constants.BROTLI_MAX_QUALITY;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality, [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

/**
 * Writes a `.br` and a `.gz` beside each text file, so that the server compresses nothing per request.
 * @param {string} folder
 */
export async function precompress(folder) {
  // The workers share one iterator, which bounds the number of open files.
  const queue = listFiles(folder)
    .filter((file) => TEXT.test(file))
    .values();
  const work = async () => {
    for (const file of queue) await compress(file);
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
}
