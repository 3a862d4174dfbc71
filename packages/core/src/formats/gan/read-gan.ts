import { LAST_DAY, type Day } from '../../model/day';
import type { LinkType } from '../../model/schemas';
import { between, eachInSteps, type Steps } from '../../model/steps';
import { checkPlan, checkRoom } from '../plan/check-plan';
import { wholeLag } from '../plan/lags';
import { EXTRAS, type Extra, type Person, type Plan, type PlanTask } from '../plan/plan';
import { refuse } from '../plan/refusal';
import { datesFrom, dayReader, idKey, readPercent, readTitle, type IdKey } from '../plan/values';
import type { WarningLog } from '../plan/warnings';
import { detached, type TextPiece } from '../text';
import { readXml, type Attribute, type XmlListener } from '../xml/read-xml';
import { GanCalendar } from './calendar';

/** By a `depend` element's `type`. */
const LINK_TYPES: (LinkType | undefined)[] = [undefined, 'SS', 'FS', 'FF', 'SF'];
const USUAL_COLOR = '#8cb6ce';
const EXTRA_ELEMENTS = new Map<string, Extra>([
  ['customproperty', 'custom_fields'],
  ['previous-task', 'baselines'],
  ['vacation', 'days_off'],
]);

/** Gathers what the file says, in any order. */
class GanFile implements XmlListener {
  name = '';
  readonly calendar = new GanCalendar();
  readonly tasks: PlanTask[] = [];
  readonly times: { start: Day | undefined; duration: string }[] = [];
  readonly byId = new Map<IdKey, number>();
  readonly links: { from: number; toId: string; type: LinkType; lag: number }[] = [];
  readonly people = new Map<string, Person>();
  readonly allocations: { taskId: string; personId: string; inCharge: boolean }[] = [];
  readonly extras = new Set<Extra>();
  private section = '';
  private readonly readDay = dayReader();
  private readonly openTasks: number[] = [];

  constructor(private readonly warnings: WarningLog) {}

  open(name: string, attribute: Attribute, depth: number): void {
    const extra = EXTRA_ELEMENTS.get(name);
    if (extra) this.extras.add(extra);
    else if (depth === 0) this.name = attribute('name');
    else if (depth === 1) this.section = name;
    else if (this.section === 'calendars') this.calendar.read(name, attribute);
    else if (name === 'task') this.openTask(attribute);
    else if (name === 'depend') this.addLink(attribute);
    else if (name === 'resource') {
      this.people.set(attribute('id'), { name: attribute('name'), email: attribute('contacts') });
    } else if (name === 'allocation') {
      const inCharge = attribute('responsible') === 'true';
      this.allocations.push({ taskId: attribute('task-id'), personId: attribute('resource-id'), inCharge });
    }
  }

  close(name: string, text: string): void {
    const task = this.tasks[this.openTasks.at(-1) ?? -1];
    if (name === 'task') this.openTasks.pop();
    else if (name === 'notes' && task) task.notes = detached(text.trim());
  }

  private openTask(attribute: Attribute): void {
    const { tasks, extras } = this;
    checkRoom(tasks.length);
    const row = tasks.length + 1;
    const parent = this.openTasks.at(-1) ?? null;
    this.byId.set(idKey(attribute('id')), tasks.length);
    this.openTasks.push(tasks.length);
    this.times.push({ start: this.readDay({ row, text: attribute('start') }), duration: attribute('duration') });
    tasks.push({
      row,
      title: readTitle({ row, text: detached(attribute('name')) }, this.warnings),
      dates: null,
      progress: readPercent({ row, text: attribute('complete') }),
      milestone: attribute('meeting') === 'true',
      notes: '',
      parent,
      links: [],
      people: [],
    });
    if (!['', USUAL_COLOR].includes(attribute('color'))) extras.add('colors');
    if (Number(attribute('cost-manual-value')) > 0) extras.add('costs');
    if (!['', '1'].includes(attribute('priority'))) extras.add('priorities');
    if (attribute('thirdDate-constraint') === '1') extras.add('constraints');
    if (attribute('webLink')) extras.add('web_links');
  }

  /** It stands in the predecessor, and names the successor. */
  private addLink(attribute: Attribute): void {
    const from = this.openTasks.at(-1);
    if (from === undefined) return;
    const [code, difference] = [attribute('type') || '2', attribute('difference')];
    const type = LINK_TYPES[Number(code)] ?? refuse({ code: 'bad_link', row: from + 1, text: code });
    if (!Number.isFinite(Number(difference))) refuse({ code: 'bad_link', row: from + 1, text: difference });
    this.links.push({ from, toId: attribute('id'), type, lag: Number(difference) });
  }
}

/** Reads GanttProject's own file, which gives each task a start and a length in working days. */
export function* readGan(pieces: Iterable<TextPiece>, warnings: WarningLog): Steps<Plan> {
  const file = new GanFile(warnings);
  yield* between(0, 0.85, readXml(pieces, file));
  const { tasks, times, byId, extras } = file;
  const { workDays, hasExceptions } = file.calendar;
  if (hasExceptions) extras.add('days_off');

  const calendar = file.calendar.from(times.reduce((first, { start }) => Math.min(first, start ?? first), LAST_DAY));
  const dating = eachInSteps(tasks, (task, index) => {
    const { start, duration } = times[index]!;
    if (start === undefined) return;
    const spot = { row: task.row, text: duration };
    if (!(Number(duration) >= 0)) refuse({ code: 'bad_duration', ...spot });
    if (duration === '' && !task.milestone) warnings.add('only_start', task.row, task.title);
    task.dates = datesFrom(start, 'start', task.milestone ? 0 : Number(duration), calendar, spot);
  });
  yield* between(0.85, 0.9, dating);

  const setting = { workDays, predecessorLength: () => 0, warnings };
  const linking = eachInSteps(file.links, ({ from, toId, type, lag }) => {
    const { row, title: text } = tasks[from]!;
    const to = tasks[byId.get(idKey(toId)) ?? -1];
    if (to) to.links.push({ from, type, lag: wholeLag({ amount: lag, unit: 'working' }, { row, text }, setting) });
    else warnings.add('unknown_link', row, text);
  });
  yield* between(0.9, 0.93, linking);

  const assigning = eachInSteps(file.allocations, ({ taskId, personId, inCharge }) => {
    const person = file.people.get(personId);
    if (person) tasks[byId.get(idKey(taskId)) ?? -1]?.people[inCharge ? 'unshift' : 'push'](person);
  });
  yield* between(0.93, 0.95, assigning);
  const name = file.name.startsWith('Untitled') ? '' : file.name.trim();
  const details = { name, workDays, extras: EXTRAS.filter((extra) => extras.has(extra)) };
  return yield* between(0.95, 1, checkPlan(tasks, warnings, details));
}
