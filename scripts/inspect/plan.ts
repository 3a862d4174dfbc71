import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { readCsv } from '@team-gantt/core/formats/csv';
import { DATE_ORDERS, type Reading } from '@team-gantt/core/formats/plan/refusal';
import { guessMapping } from '@team-gantt/core/formats/table/columns';
import { readPlan } from '@team-gantt/core/formats/table/read-plan';
import { toIso } from '@team-gantt/core/model/day';
import { describeRefusal, describeWarning } from '../../apps/app/src/features/import/wording';
import { readInput, Refusal, type Command } from './command';

const english = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler(compileMessage);

function accepted<T>({ value, refusal }: Reading<T>): T {
  if (!refusal) return value;
  const message = describeRefusal(english, refusal);
  if (refusal.code !== 'ambiguous_dates') throw new Refusal(message);
  const answers = refusal.readings.map(({ order, day }) => `${order} for ${toIso(day)}`);
  throw new Refusal(`${message} Give the order after the file's name: ${answers.join(', or ')}.`);
}

export const plan: Command = {
  args: ['FILE', '[ORDER]'],
  summary: `The tasks in a CSV file. ORDER settles ambiguous dates: ${DATE_ORDERS.join(', ')}`,
  async run(file: string, order?: string) {
    const dateOrder = DATE_ORDERS.find((each) => each === order);
    if (order !== dateOrder) throw new Refusal(`"${order}" is no date order. Use ${DATE_ORDERS.join(', ')}.`);
    const table = accepted(readCsv(await readInput(file)));
    const { tasks, warnings } = accepted(readPlan(table, guessMapping(table), { dateOrder }));
    return {
      tasks: tasks.map(({ title, dates, progress, parent, dependsOn }) => ({
        title,
        start: dates && toIso(dates.startDate),
        end: dates && toIso(dates.endDate),
        progress,
        parent,
        dependsOn,
      })),
      warnings: warnings.map((warning) => {
        const { summary, places } = describeWarning(english, warning);
        return `${summary} ${places.join('; ')}.`;
      }),
    };
  },
};
