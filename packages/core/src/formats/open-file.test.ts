import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { finish } from '../model/steps';
import { open, planOf, refusalOf } from '../testing/plans';
import { openInput } from './open-file';
import { guessMapping } from './table/columns';
import { readPlan } from './table/read-plan';

const hex = (digits) => Buffer.from(digits, 'hex');
const DATES = Buffer.from(',2027-06-03,2027-06-04\r\n');
const withTitles = (...titles) =>
  Buffer.concat([Buffer.from('title,start,end\r\n'), ...titles.flatMap((title) => [hex(title), DATES])]);

describe('text encodings', () => {
  it.each([
    ['windows-1252', ['Küche', 'Größe prüfen – 5 €'], '4bfc636865', '4772f6df65207072fc66656e209620352080'],
    ['shift_jis', ['設計', '実装とテスト'], '90dd8c76', '8ec0919582c6836583588367'],
    ['euc-kr', ['제품디자인', '상세설계'], 'c1a6c7b0b5f0c0dac0ce', 'bbf3bcbcbcb3b0e8'],
    ['gb18030', ['需求分析', '设计和测试'], 'd0e8c7f3b7d6cef6', 'c9e8bcc6bacdb2e2cad4'],
  ])('reads %s, and says that it is a guess', (encoding, titles, ...bytes) => {
    const plan = planOf(withTitles(...bytes));
    expect([plan.each('title'), plan.warnings]).toEqual([titles, { encoding_guessed: [`0: ${encoding}`] }]);
  });

  it('reads Excel’s Unicode text in either byte order', () => {
    const bytes = Buffer.from('\uFEFFtitle\tend\r\n設計 🏠\t2027-06-03', 'utf16le');
    for (const file of [bytes, Buffer.from(bytes).swap16()]) expect(planOf(file).each('title')).toEqual(['設計 🏠']);
  });

  it('takes UTF-8 for what it is, however little of it is not English, and however late', () => {
    const prose = 'Send it to the client for the final review\n'.repeat(6000);
    expect(planOf(`title\nCafé\n${prose}`).tasks[0].title).toBe('Café');
    expect(planOf(`title\n${prose}Café`).tasks.at(-1).title).toBe('Café');
  });

  it('follows the user’s choice', () => {
    const plan = planOf(withTitles('4b9f636865'), { encoding: 'macintosh' });
    expect([plan.each('title'), plan.warnings]).toEqual([['Küche'], {}]);
    expect(refusalOf(withTitles('4bfc636865'), { encoding: 'utf-8' })).toEqual({ code: 'bad_encoding', row: 2 });
  });
});

describe('pasted rows', () => {
  function titlesOf(pasted) {
    const { table } = finish(openInput({ pasted })).value;
    return finish(readPlan(table, guessMapping(table))).value.tasks.map(({ title }) => title);
  }

  it.each([
    'Task\tStart\r\nWalls, north\t2027-06-03\r\nRoof\t2027-06-04\r\n',
    'Walls, north\t2027-06-03\nRoof\t2027-06-04',
    'Walls, north\nRoof\n',
    'Task\nWalls, north\nRoof',
  ])('%j', (text) => expect(titlesOf(text)).toEqual(['Walls, north', 'Roof']));

  it('are refused for half a character, which no server could store', () => {
    const { table } = finish(openInput({ pasted: 'Roof 🏠\nWalls \uD83C' })).value;
    expect(finish(readPlan(table, guessMapping(table))).refusal).toEqual({ code: 'bad_encoding', row: 2 });
  });
});

describe('a file that cannot be read is named for what it is', () => {
  function officeFile(stream) {
    const bytes = Buffer.alloc(1024);
    hex('d0cf11e0a1b11ae1').copy(bytes);
    bytes.write(stream, 640, 'utf16le');
    return bytes;
  }
  const zip = (files) =>
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
  const mainPart = (name) => `<Relationships><Relationship Type="a/officeDocument" Target="${name}"/></Relationships>`;
  const laughs = '<!DOCTYPE a [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]><Project><Name>&b;</Name></Project>';

  it.each([
    ['xls', officeFile('Workbook')],
    ['protected', officeFile('EncryptedPackage')],
    ['mpp', officeFile('TBkndTask')],
    ['binary', officeFile('WordDocument')],
    ['binary', hex('89504e470d0a1a0a0000000d49484452')],
    ['ods', zip({ mimetype: 'application/vnd.oasis.opendocument.spreadsheet', 'content.xml': '<a/>' })],
    ['xlsb', zip({ '_rels/.rels': mainPart('xl/workbook.bin') })],
    ['other_zip', zip({ '_rels/.rels': mainPart('document.xml'), 'document.xml': '<document/>' })],
    ['other_zip', zip({ 'plan.csv': 'title' })],
    ['damaged_zip', zip({ 'xl/workbook.xml': '<workbook/>' }).subarray(0, 60)],
    ['other_xml', '<?xml version="1.0"?><Workbook/>'],
    ['other_xml', '<!DOCTYPE html><html><body>'],
    ['other_xml', '<table><tr><td>Title'],
    ['xml_entities', laughs],
    ['broken_xml', '<Project><Tasks><Task><Name>A</Name></Task>'],
    ['broken_xml', `<Project>${'<a>'.repeat(1000)}`],
    ['broken_xml', `<Project><!--${' '.repeat(5e6)}--></Project>`],
    ['no_tasks', '<project/>'],
    ['empty', new Uint8Array()],
  ])('%s', (code, content) => expect(refusalOf(content)).toEqual({ code }));

  it('goes by the name only when the content does not tell', () => {
    expect(open(officeFile('Other'), { name: 'Plan.MPP' }).refusal).toEqual({ code: 'mpp' });
    expect(planOf('title\tend\nA\t2027-06-03', { name: 'plan.xls' }).tasks).toHaveLength(1);
  });
});
