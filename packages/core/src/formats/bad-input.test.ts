// Each reader gets damaged copies of a good file. It must refuse by a code, or give what the rules then accept.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { finish } from '../model/steps';
import { openOfferFile, openOfferFragment } from '../nearby/envelope';
import { contentsOf, opened, restoreInto, sealed } from '../testing/backups';
import { amountOf, dice, spoil, spoilBytes, spoilText } from '../testing/bad-input';
import { eventsIn, read, vcalendar, vevent } from '../testing/calendars';
import { addProject, nextId, openReplica } from '../testing/projects';
import { STYLE, workbook } from '../testing/workbooks';
import { UnreadableBackup } from './backup/failure';
import { detectEncoding } from './detect-encoding';
import { openInput } from './open-file';
import { importRows } from './plan/import-args';
import { guessMapping } from './table/columns';
import { readPlan } from './table/read-plan';

/** `isTaken` judges one file, and says whether the reader took it. */
function fuzz(name, usual, good, damage, isTaken) {
  test(name, { timeout: amountOf(60_000) }, async () => {
    const [roll, sound] = [dice(name), await good];
    expect(await isTaken(sound)).toBe(true);
    for (let left = amountOf(usual); left > 0; left--) {
      const input = damage(sound, roll);
      await isTaken(input).catch((cause) => {
        const shown = input instanceof Uint8Array ? Buffer.from(input).toString('base64') : JSON.stringify(input);
        throw new Error(`${cause.message} in ${shown?.replace(/(..)\1{20,}/g, '$1…')}`, { cause });
      });
    }
  });
}

async function isImported(file) {
  const bytes = typeof file === 'string' ? strToU8(file) : file;
  const source = finish(openInput({ name: 'plan', bytes, detectEncoding })).value;
  const plan = source?.table ? finish(readPlan(source.table, guessMapping(source.table))).value : source?.plan;
  if (!plan) return false;
  const rows = finish(importRows(plan, { after: null, today: 20_000, newId: nextId }));
  const newProject = { name: 'Plan', color: 'blue', holidayRegion: null, sortIndex: 'a0', workDays: plan.workDays };
  expect((await openReplica()).check('importPlan', { projectId: nextId(), newProject, ...rows }).refusal).toBeNull();
  return true;
}

const textOrBytes = (text, roll) => (roll.below(6) > 0 ? spoilText(text, roll) : spoilBytes(strToU8(text), roll));

const CSV = `ID,Title,Start,End,Duration,Progress,Parent,Predecessors,Notes,Milestone
1,House,2027-06-03,2027-06-30,,10%,,,"Two
lines, ""quoted""",no
2,Walls,3 Jun 2027,,4 days,40,1,,,
3,Roof,2027-06-14,2027-06-14,,0,1,2SS+2d,,yes`;

const GAN = `<?xml version="1.0"?><project name="House"><calendars><default-week sun="1" sat="1"/>
<date year="2027" month="6" date="7" type="HOLIDAY"/></calendars><tasks>
<task id="0" name="R&amp;D" start="2027-06-03" duration="2"><notes><![CDATA[Mind this]]></notes>
<task id="1" name="A" start="2027-06-03" duration="2" complete="40"><depend id="2" type="1" difference="1"/></task></task>
<task id="2" name="B" start="2027-06-08" duration="1" meeting="true"/></tasks></project>`;

const XML = `<Project><MinutesPerDay>480</MinutesPerDay><CalendarUID>1</CalendarUID><Calendars><Calendar><UID>1</UID>
<WeekDays><WeekDay><DayType>1</DayType><DayWorking>0</DayWorking></WeekDay></WeekDays></Calendar></Calendars><Tasks>
<Task><UID>1</UID><Name>Walls</Name><OutlineLevel>1</OutlineLevel><Start>2027-06-03T08:00:00</Start>
<Duration>PT24H0M0S</Duration><PercentComplete>40</PercentComplete><Notes>Brick</Notes></Task>
<Task><UID>2</UID><Name>Roof</Name><OutlineLevel>1</OutlineLevel><Start>2027-06-09T08:00:00</Start>
<Finish>2027-06-10T17:00:00</Finish><PredecessorLink><PredecessorUID>1</PredecessorUID><Type>1</Type>
<LinkLag>4800</LinkLag><LagFormat>7</LagFormat></PredecessorLink></Task></Tasks></Project>`;

const XLSX = workbook({
  strings: ['Title', 'Start', 'End', 'Progress', 'Roof'].map((text) => `<t>${text}</t>`),
  sheets: {
    Plan: `<row r="1">${[0, 1, 2, 3].map((n) => `<c t="s"><v>${n}</v></c>`).join('')}</row>
      <row r="2"><c r="A2" t="s" s="${STYLE.indented}"><v>4</v></c><c r="B2" s="${STYLE.date}"><v>46541</v></c>
      <c r="C2" s="${STYLE.date}"><v>46545</v></c><c r="D2" s="${STYLE.percent}"><v>0.4</v></c></row>`,
  },
});

function spoilWorkbook(bytes, roll) {
  if (roll.below(3) === 0) return spoilBytes(bytes, roll);
  const parts = unzipSync(bytes);
  const name = roll.pick([roll.pick(Object.keys(parts)), 'xl/worksheets/0.xml']);
  return zipSync({ ...parts, [name]: strToU8(spoilText(strFromU8(parts[name]), roll)) }, { level: 0 });
}

fuzz('csv', 100, CSV, textOrBytes, isImported);
fuzz('gan', 20, GAN, textOrBytes, isImported);
fuzz('MS Project XML', 100, XML, textOrBytes, isImported);
fuzz('xlsx', 100, XLSX, spoilWorkbook, isImported);

const ICS = vcalendar(
  'BEGIN:VTIMEZONE\r\nTZID:Own\r\nBEGIN:STANDARD\r\nDTSTART:19701025T030000\r\nTZOFFSETFROM:+0200\r\nTZOFFSETTO:+0100',
  'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU\r\nEND:STANDARD\r\nEND:VTIMEZONE',
  vevent('UID:a', 'DTSTART;TZID=Own:20270603T090000', 'DURATION:PT2H', 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=9'),
  vevent(
    'UID:a',
    'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Own:20270617T090000',
    'DTSTART:20270618T090000Z',
    'DTEND:20270618T100000Z',
  ),
  vevent('DTSTART;VALUE=DATE:20270101', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=3;BYSETPOS=1;UNTIL=20280101', 'EXDATE:20270703'),
  vevent('DTSTART:20270601', 'DTEND:20270603', 'RDATE;VALUE=PERIOD:20270701T080000Z/PT1H'),
);

fuzz('ics', 100, ICS, spoilText, async (text) => {
  if (typeof (await read(text)) === 'string') return false;
  for (const { firstDay, lastDay } of await eventsIn(text, '2027-06-01', '2027-07-31', 'Europe/Berlin'))
    expect(Number.isInteger(firstDay) && firstDay <= lastDay).toBe(true);
  return true;
});

test('a zone whose clock changes without end is not worked out', async () => {
  const restless = ICS.replace('BYMONTH=10;BYDAY=-1SU', 'BYDAY=MO,TU,WE,TH,FR;BYHOUR=1,2,3,4,5,6,7,8,9');
  expect([(await read(ICS)).zones.length, (await read(restless)).zones.length]).toEqual([1, 0]);
});

async function backupContents() {
  const replica = await openReplica();
  const { Launch, Design } = addProject(replica, { name: 'Launch', tasks: [{ title: 'Design' }, { title: 'Build' }] });
  replica.mutate('addComment', { projectId: Launch, id: nextId(), taskId: Design, body: 'Blue', attachments: [] });
  return contentsOf(replica);
}

function spoilRows({ maker, plans: [plan] }, roll) {
  const table = roll.pick(['tasks', 'comments']);
  return { maker, plans: [{ ...plan, [table]: plan[table].map((row) => ({ ...row, ...spoil(row, roll) })) }] };
}

// Changed bytes fail the cipher (see backup/file.test.ts), so these are sealed after the damage.
fuzz('backup', 100, backupContents(), spoilRows, async (contents) => {
  const bytes = await sealed(contents).catch(() => null);
  if (!bytes) return false;
  try {
    restoreInto(await openReplica(), await opened(bytes));
    return true;
  } catch (error) {
    if (error instanceof UnreadableBackup || error.message.startsWith('Refused')) return false;
    throw error;
  }
});

const OFFER = {
  format: 'team-gantt-offer',
  version: 1,
  expiresAt: '2027-06-02T10:05:00.000Z',
  offer: {
    id: nextId(),
    senderName: 'Ann',
    task: { title: 'Roof', description: '', progress: 0, startDate: '2027-06-03', endDate: '2027-06-05' },
  },
};
const spoilOffer = (text, roll) => roll.pick([spoilText(text, roll), JSON.stringify(spoil(OFFER, roll)) ?? '']);

fuzz('nearby offer', 200, JSON.stringify(OFFER), spoilOffer, async (text) => {
  const { offer } = openOfferFile(text);
  expect(openOfferFragment(text).offer).toBeUndefined();
  if (!offer) return false;
  const newProject = { name: 'Plan', color: 'blue', holidayRegion: null, sortIndex: 'a0' };
  const tasks = [{ ...offer.task, id: nextId(), sortIndex: 'a0' }];
  expect(
    (await openReplica()).check('importPlan', { projectId: nextId(), newProject, tasks, links: [] }).refusal,
  ).toBeNull();
  return true;
});
