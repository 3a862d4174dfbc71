// A browser sets up its fonts, locale data and storage on first use. It does that here while the app's code is still
// being fetched and compiled, when this thread has nothing else to do.
void indexedDB.databases?.().catch(() => undefined);
new Intl.DateTimeFormat(undefined, { dateStyle: 'full' }).format();
new Intl.NumberFormat().format(1);
new Intl.Locale('en').maximize();

for (const weight of ['400', '500', '600']) {
  const sample = document.createElement('span');
  sample.textContent = 'Ag 1';
  sample.style.fontWeight = weight;
  document.documentElement.append(sample);
  sample.getBoundingClientRect();
  sample.remove();
}
