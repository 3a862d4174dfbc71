import { languageOfChunk } from './catalog-chunks';

/**
 * Metro puts what two lazy chunks share in a chunk of its own, and has the page load that before it starts. The build
 * turns that script into a `meta` tag, and here it is loaded with the first chunk that is asked for.
 */
const loader = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const common = document.querySelector<HTMLMetaElement>('meta[name="common-code"]')?.content;
const load = loader.__loadBundleAsync;

// One after the other, since Metro runs a chunk's modules as soon as it finds them defined. A catalog needs no other.
if (common)
  loader.__loadBundleAsync = (path) => (languageOfChunk(path) ? load(path) : load(common).then(() => load(path)));
