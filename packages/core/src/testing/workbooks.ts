import { strToU8, zipSync } from 'fflate';

interface WorkbookSketch {
  /** The content of each sheet's `sheetData`, by its name. A name that begins with a dot is hidden. */
  sheets: Record<string, string>;
  /** The content of each `si`. */
  strings?: string[];
  from1904?: boolean;
}

/** The numbers of the cell styles. */
export const STYLE = { date: 1, percent: 2, indented: 3, japaneseDate: 4, days: 5 };

const STYLES = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="m&quot;月&quot;d&quot;日&quot;"/>
  <numFmt numFmtId="165" formatCode="[Red]0\\ &quot;days&quot;"/></numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="9"/><xf numFmtId="0"><alignment indent="1"/></xf>
  <xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`;

const relationship = (id: string, kind: string, target: string) =>
  `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${kind}" Target="${target}"/>`;

/** The bytes of an .xlsx file. */
export function workbook({ sheets, strings = [], from1904 = false }: WorkbookSketch): Uint8Array {
  const names = Object.keys(sheets);
  const tabs = names.map(
    (name, i) => `<sheet name="${name}" r:id="s${i}"${name[0] === '.' ? ' state="hidden"' : ''}/>`,
  );
  const related = names.map((_, i) => relationship(`s${i}`, 'worksheet', `worksheets/${i}.xml`));
  related.push(relationship('a', 'styles', '/xl/styles.xml'), relationship('b', 'sharedStrings', 'strings.xml'));
  const parts = {
    '_rels/.rels': `<Relationships>${relationship('a', 'officeDocument', 'xl/workbook.xml')}</Relationships>`,
    'xl/workbook.xml': `<workbook><workbookPr date1904="${from1904}"/><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${related.join('')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, i) => [
        `xl/worksheets/${i}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
    'xl/styles.xml': STYLES,
    'xl/strings.xml': `<sst>${strings.map((content) => `<si>${content}</si>`).join('')}</sst>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
