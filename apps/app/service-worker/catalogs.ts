// Of the languages' catalogs, only those that this browser has shown are kept.
import { languageOfChunk } from '../src/platform/catalog-chunks';

const open = () => caches.open('team-gantt/1/catalogs');

/** `urls` are the catalogs of this version. */
export function catalogCache(urls: readonly string[]) {
  async function keep(language: string | undefined) {
    const url = urls.find((each) => languageOfChunk(each) === language);
    const cache = await open();
    if (url && !(await cache.match(url, { ignoreVary: true }))) await cache.add(url);
  }
  return {
    keep,
    /** Fetches this version of each catalog that an earlier version kept. */
    async renew() {
      const kept = await (await open()).keys();
      await Promise.all(kept.map(({ url }) => keep(languageOfChunk(url))));
    },
    async dropOld() {
      const cache = await open();
      for (const request of await cache.keys())
        if (!urls.includes(new URL(request.url).pathname)) await cache.delete(request);
    },
  };
}
