import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { detectEncoding } from '@team-gantt/core/formats/detect-encoding';
import { ENCODINGS } from '@team-gantt/core/formats/encodings';
import { openInput } from '@team-gantt/core/formats/open-file';
import { importRows } from '@team-gantt/core/formats/plan/import-args';
import type { Plan } from '@team-gantt/core/formats/plan/plan';
import { DATE_ORDERS, type Reading } from '@team-gantt/core/formats/plan/refusal';
import { guessMapping } from '@team-gantt/core/formats/table/columns';
import { readPlan } from '@team-gantt/core/formats/table/read-plan';
import { localDay, toIso } from '@team-gantt/core/model/day';
import { finish, type Steps } from '@team-gantt/core/model/steps';
import { criticalPath } from '@team-gantt/core/rules/critical-path';
import { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import { ProjectTree } from '@team-gantt/core/state/project-tree';
import { describeExtras, describeRefusal, describeWarning } from '../../apps/app/src/features/import/wording/describe';
import { Failure } from '../lib/run.js';
import { readBytes, type Command } from './command';

const english = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler(compileMessage);

function accepted<T>(steps: Steps<Reading<T>>): T {
  const { value, refusal } = finish(steps);
  if (!refusal) return value;
  const message = describeRefusal(english, refusal);
  if (refusal.code !== 'ambiguous_dates') throw new Failure(message);
  const answers = refusal.readings.map(({ order, day }) => `${order} for ${toIso(day)}`);
  throw new Failure(`${message} Give the order after the file's name: ${answers.join(', or ')}.`);
}

async function read(file: string, choices: string[]): Promise<Plan> {
  const dateOrder = DATE_ORDERS.find((each) => choices.includes(each));
  const encoding = ENCODINGS.find((each) => choices.includes(each));
  const others = choices.filter((each) => each !== dateOrder && each !== encoding);
  const input = { name: file, bytes: await readBytes(file), detectEncoding };
  const { table, plan, sheet, sheets = [] } = accepted(openInput(input, { encoding, sheet: others[0] }));
  const unknown = others.find((each) => each !== sheet);
  if (unknown !== undefined) {
    const known = [...DATE_ORDERS, ...(sheet === undefined ? ENCODINGS : sheets)].join(', ');
    throw new Failure(`"${unknown}" is no date order, text encoding or sheet. Use ${known}.`);
  }
  return table ? accepted(readPlan(table, guessMapping(table), { dateOrder })) : plan;
}

/** Whether each task is critical once the plan is imported. A task with no dates of its own is not. */
function criticalTasks(plan: Plan): boolean[] {
  let ids = 0;
  const rows = finish(importRows(plan, { after: null, today: localDay(new Date()), newId: () => String(ids++) }));
  const stored = { projectId: '', updatedAt: 0, deletedAt: null };
  const tree = new ProjectTree();
  tree.write(
    rows.tasks.map((task) => ({ description: '', parentId: null, assigneeId: null, progress: 0, ...task, ...stored })),
    rows.links.map((link) => ({ ...link, ...stored })),
  );
  const path = criticalPath(tree, new WorkingCalendar(plan.workDays));
  return rows.tasks.map(({ id }, index) => {
    const node = tree.node(id)!;
    return path.isCritical(node) && (plan.tasks[index]!.dates !== null || node.children.length > 0);
  });
}

export const plan: Command = {
  args: ['FILE', '[CHOICE]', '[CHOICE]'],
  summary: `The tasks in a CSV, .xlsx, XML or .gan file. CHOICE: ${DATE_ORDERS.join(', ')}, an encoding or a sheet`,
  async run(file: string, ...choices: string[]) {
    const found = await read(file, choices);
    const { tasks, warnings, extras = [] } = found;
    const critical = criticalTasks(found);
    const notes = warnings.map((warning) => describeWarning(english, warning));
    if (extras.length > 0) notes.push(describeExtras(english, extras));
    return {
      tasks: tasks.map(({ title, dates, progress, parent, links }, index) => ({
        title,
        start: dates && toIso(dates.startDate),
        end: dates && toIso(dates.endDate),
        progress,
        parent,
        dependsOn: links.map(({ from }) => from),
        critical: critical[index],
      })),
      warnings: notes.map(({ summary, places }) => `${summary} ${places.join('; ')}.`),
    };
  },
};
