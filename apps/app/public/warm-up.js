// A browser sets up its storage, locale data and fonts on first use. It does that here while the app's code is still
// being fetched and compiled, when this thread has nothing else to do.
{
  const FIRST_STORES = /^team-gantt-(device|calendars|plans-)/;

  /** platform/storage.web.ts takes these over. */
  const earlyDatabases = (globalThis.earlyDatabases = new Map());

  const openEarly = (name) => {
    const request = indexedDB.open(name);
    // Another tab has just erased it.
    request.addEventListener('upgradeneeded', () => request.transaction.abort());
    request.addEventListener('success', () => {
      earlyDatabases.set(name, request.result);
      // One that the app never took must not hold up a reset or an upgrade.
      request.result.addEventListener('versionchange', () => {
        request.result.close();
        earlyDatabases.delete(name);
      });
    });
  };

  const showText = (fontWeight) => {
    const sample = document.createElement('span');
    sample.textContent = 'Ag 1';
    sample.style.fontWeight = fontWeight;
    document.documentElement.append(sample);
    sample.getBoundingClientRect();
    sample.remove();
  };

  // The app meets any failure again when it opens the store itself, and reports it then.
  const opening = indexedDB
    .databases?.()
    .then((databases) => databases.forEach(({ name }) => FIRST_STORES.test(name) && openEarly(name)))
    .catch(() => undefined);
  new Intl.DateTimeFormat(undefined, { dateStyle: 'full' }).format();
  new Intl.NumberFormat().format(1);
  new Intl.PluralRules().select(1);
  new Intl.Locale('en').maximize();
  // Fonts take the longest, and the stores open meanwhile.
  void opening?.then(() => ['400', '500', '600'].forEach(showText));
}
