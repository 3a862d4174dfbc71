import { describe, expect, it } from 'vitest';
import { LIMITS } from '../model/limits';
import { planOf, refusalOf } from '../testing/plans';

const CLEAN = ['title,start,end,progress', '"Roof, north",2027-06-03,2027-06-25,50', 'Walls,2027-06-07,2027-06-08,0'];
const withDelimiter = (delimiter) => CLEAN.map((line) => line.replace(/,(?! )/g, delimiter));

describe('a file as people save it reads like a clean one', () => {
  it.each(
    Object.entries({
      semicolons: withDelimiter(';'),
      tabs: withDelimiter('\t'),
      bars: withDelimiter('|'),
      'a declared delimiter': ['sep=^', ...withDelimiter('^')],
      'a byte-order mark and CRLF': `\uFEFF${CLEAN.join('\r\n')}\r\n`,
      'mixed line ends': `${CLEAN[0]}\r\n${CLEAN[1]}\r${CLEAN[2]}\n\u001A`,
      'spaces around cells': CLEAN.map((line) => ` ${line.replace(/,(?! )/g, ' , ')} `),
      'headers in capitals': [CLEAN[0].toUpperCase(), ...CLEAN.slice(1)],
      'title rows': ['House; plan; v2', 'Start:,2027-01-01', ',,,', ...CLEAN],
      'empty rows': ['', CLEAN[0], ',,,', CLEAN[1], '', ' ', CLEAN[2], ',,,'],
      'a repeated header': [CLEAN[0], CLEAN[1], '', CLEAN[0], CLEAN[2]],
      'empty columns': CLEAN.map((line) => `,${line},,`),
      'a code fence': ['```csv', ...CLEAN, '```'],
    }),
  )('%s', (_, lines) => {
    const { tasks, warnings } = planOf(lines);
    expect(tasks).toEqual(planOf(CLEAN).tasks);
    expect(tasks[0]).toMatchObject({ title: 'Roof, north', start: '2027-06-03', end: '2027-06-25', progress: 50 });
    expect(warnings).toEqual({});
  });
});

it('reads rows that span the pieces in which a long file is parsed', () => {
  const notes = Array.from({ length: 60 }, (_, index) => 'a "b",\n'.repeat(index * 40) + index);
  const rows = notes.map((text, index) => `\uFEFFT${index},"${text.replaceAll('"', '""')}"`);
  expect(planOf(['title,notes', ...rows]).each('notes')).toEqual(notes);
});

it('reads a last cell in quotes that spaces follow', () => {
  expect(planOf('title,notes\nA, "b, c" ').each('notes')).toEqual(['b, c']);
});

it('reads semicolons with German dates as one task', () => {
  expect(planOf(['title;start;end', 'Dach;03.06.2027;25.06.2027']).tasks).toMatchObject([
    { title: 'Dach', start: '2027-06-03', end: '2027-06-25' },
  ]);
});

it('gives back titles that an export quoted, or guarded against running as formulas', () => {
  const titles = ['"設計, ""第1版"""', "'=1+1", "'+x", "'-x", "'@x", "''=x", "'Tis done", '6" nails', '"a, ""b"""'];
  const plan = planOf([
    '\uFEFFtitle,start,end,progress,assignee',
    ...titles.map((t) => `${t},2027-06-03,2027-06-04,0,Mia`),
  ]);
  expect(plan.each('title')).toEqual([
    '設計, "第1版"',
    '=1+1',
    '+x',
    '-x',
    '@x',
    "'=x",
    "'Tis done",
    '6" nails',
    'a, "b"',
  ]);
});

it.each([
  'Aufgabe;Anfang;Ende;Fortschritt',
  'Nom de la tâche;Date de début;Date de fin;% achevé',
  'Tarea;Fecha de inicio;Fecha de fin;Progreso (%)',
  'Nome da tarefa;Início;Término;% concluída',
  'タスク名;開始日;終了日;進捗率',
  '작업 이름;시작 날짜;종료 날짜;진행률',
  '任务名称;开始时间;完成时间;完成百分比',
  '任務名稱;開始日期;結束日期;進度',
  'Nazwa zadania;Rozpoczęcie;Zakończenie;% wykonania',
  'GÖREV ADI;BAŞLANGIÇ;BİTİŞ;İLERLEME',
  'ΕΡΓΑΣΙΑ;ΕΝΑΡΞΗ;ΛΗΞΗ;ΠΡΟΟΔΟΣ',
  'Название задачи;Начало;Окончание;% завершения',
  '\u200Fاسم المهمة;تاريخ البدء;تاريخ الانتهاء;التقدّم',
  'فعاليت;تاريخ شروع;تاريخ پايان;پيشرفت',
  'ชื่องาน;วันที่เริ่ม;วันที่สิ้นสุด;ความคืบหน้า',
  'task_name;startDate;DUE-DATE;Percent Complete',
])('knows the headers %s', (header) => {
  const { tasks, warnings } = planOf([header, 'A;2027-06-03;2027-06-25;40']);
  expect(tasks).toMatchObject([{ title: 'A', start: '2027-06-03', end: '2027-06-25', progress: 40 }]);
  expect(warnings).toEqual({});
});

it('prefers the more exact of two headers, wherever it stands', () => {
  const plan = planOf(['Name,Due,Task,End date', 'Mia,2027-07-01,Roof,2027-06-25']);
  expect(plan.tasks).toMatchObject([{ title: 'Roof', end: '2027-06-25' }]);
});

it.each([[['Zeregina;Hasiera;Amaiera']], [[]]])('guesses columns from their content, and says so: %j', (header) => {
  const { tasks, warnings } = planOf([...header, 'Dak;2027-06-03;2027-06-25']);
  expect(tasks).toMatchObject([{ title: 'Dak', start: '2027-06-03', end: '2027-06-25' }]);
  expect(warnings.columns_guessed).toHaveLength(3);
});

it('lists the rows and cells that it leaves out', () => {
  const plan = planOf([...CLEAN, ',2027-06-03,2027-06-04,0', 'Paint,2027-06-03,2027-06-04,0,5', 'Total,,,150']);
  expect(plan.each('title')).toEqual(['Roof, north', 'Walls', 'Paint']);
  expect(plan.warnings).toEqual({
    no_title: ['4: 2027-06-03, 2027-06-04, 0'],
    extra_cells: ['5: 5'],
    total_row: ['6: Total, 150'],
  });
});

describe('refusals name the cause and the row', () => {
  it.each([
    [{ code: 'empty' }, ' \n,,\n'],
    [{ code: 'no_tasks' }, [CLEAN[0]]],
    [{ code: 'no_title_column' }, ['Dear Mia,', 'see you soon']],
    [{ code: 'no_title_column' }, ['start,end,assignee', '2027-06-03,2027-06-04,']],
    [{ code: 'not_a_table' }, '[{"title": "A"}]'],
    [{ code: 'calendar' }, 'BEGIN:VCALENDAR'],
    [{ code: 'bad_encoding', row: 3 }, 'title\nRoof\nFa\uFFFDade'],
    [{ code: 'unclosed_quote', row: 4 }, [...CLEAN, '"Paint,2027-06-03', 'Clean,2027-06-04']],
    [{ code: 'unclosed_quote', row: 2 }, ['title', '"Roof', '"Walls"']],
    [{ code: 'title_too_long', row: 3, limit: 500 }, ['title', '🏠'.repeat(500), 'x'.repeat(501)]],
    [{ code: 'notes_too_long', row: 2 }, ['title,notes', `A,${'x'.repeat(20_001)}`]],
    [{ code: 'row_too_long', row: 2, limit: 2e6 }, ['title,notes', `A,"${'"" '.repeat(1e6)}"`]],
    [{ code: 'too_many_columns', row: 1 }, ','.repeat(20_000)],
  ])('%j', (refusal, lines) => expect(refusalOf(lines)).toMatchObject(refusal));

  it('takes 100,000 tasks and not one more', () => {
    const full = `title\n${'A\n'.repeat(LIMITS.tasksPerProject)}`;
    expect(planOf(full).tasks).toHaveLength(100_000);
    expect(refusalOf(`${full}A`)).toEqual({ code: 'too_many_tasks', row: 100_002, limit: 100_000 });
    expect(refusalOf(`${'Plan\n'.repeat(49)}${full}${'A\n'.repeat(500)}`)).toMatchObject({ code: 'too_many_tasks' });
  });
});
