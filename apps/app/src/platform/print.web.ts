import type { Printer } from './print.types';

const ID = 'printout';

// The pages go in the app's own document, because phones' browsers print that even when a frame asks.
const IN_PLACE_OF_THE_APP = `
#${ID} { display: none }
@media print {
  html, body { display: block !important; position: static !important; height: auto !important; margin: 0 !important;
    overflow: visible !important; background: #fff !important; color-scheme: light !important }
  body > :not(#${ID}) { display: none !important }
  #${ID} { display: block }
}`;

let appTitle: string | null = null;
let sheet: CSSStyleSheet | null = null;

function tidy(): void {
  document.getElementById(ID)?.remove();
  document.adoptedStyleSheets = document.adoptedStyleSheets.filter((each) => each !== sheet);
  if (appTitle !== null) document.title = appTitle;
  appTitle = null;
}

export const printer: Printer = {
  async print({ name, css, body }, language) {
    tidy();
    // The content security policy allows styles that a script sets, but none in markup. Users' quotes are escaped.
    const innerHTML = body.replaceAll(' style="', ' data-style="');
    const pages = Object.assign(document.createElement('div'), { id: ID, lang: language, innerHTML });
    for (const each of pages.querySelectorAll<HTMLElement>('[data-style]'))
      each.style.cssText = each.dataset.style ?? '';
    sheet = new CSSStyleSheet();
    sheet.replaceSync(IN_PLACE_OF_THE_APP + css);
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
    document.body.append(pages);
    // The title names the PDF.
    appTitle = document.title;
    document.title = name;
    window.print();
  },
  tidy,
};
