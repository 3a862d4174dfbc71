import type { I18n, MessageDescriptor } from '@lingui/core';
import { literal } from '@team-gantt/core/rules/message-values';

type Values = MessageDescriptor['values'];

const literals = (values: Values): Values =>
  values &&
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, typeof value === 'string' ? literal(value) : value]),
  );

/** Makes every message show its values exactly as they are, such as a task named `C:\x64`. */
export function keepValuesLiteral(i18n: I18n): void {
  const translate = i18n._.bind(i18n) as (id: MessageDescriptor | string, values?: Values, options?: object) => string;
  i18n.t = i18n._ = (id: MessageDescriptor | string, values?: Values, options?: object) =>
    typeof id === 'string'
      ? translate(id, literals(values), options)
      : translate({ ...id, values: literals(id.values) });
}
