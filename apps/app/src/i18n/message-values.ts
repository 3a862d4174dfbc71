import type { I18n, MessageDescriptor } from '@lingui/core';
import { directionOfLanguage, fromTheRight, isolated } from '@team-gantt/core/rules/direction';
import { literal } from '@team-gantt/core/rules/message-values';
import { hasOwnDigits, localDigits } from './digits';

type Values = MessageDescriptor['values'];

/**
 * Makes every message show its values well: text exactly as it is, such as a task named `C:\x64`, and in its own
 * direction; numbers in the locale's digits.
 */
export function prepareValues(i18n: I18n): void {
  const translate = i18n._.bind(i18n) as (id: MessageDescriptor | string, values?: Values, options?: object) => string;
  /** Lingui chooses a plural's form by the number, and writes that one itself. */
  const isCount = (id: string, name: string) => JSON.stringify(i18n.messages[id] ?? '').includes(`["${name}","plural"`);

  function shown(id: string, given: Values, rtl: boolean): Values {
    const values: NonNullable<Values> = {};
    for (const name in given) {
      const value = given[name];
      if (typeof value === 'string') values[name] = literal(rtl ? isolated(value) : value);
      else
        values[name] = typeof value === 'number' && hasOwnDigits() && !isCount(id, name) ? localDigits(value) : value;
    }
    return values;
  }

  i18n.t = i18n._ = (message: MessageDescriptor | string, values?: Values, options?: object) => {
    const rtl = directionOfLanguage(i18n.locale) === 'rtl';
    const text =
      typeof message === 'string'
        ? translate(message, shown(message, values, rtl), options)
        : translate({ ...message, values: shown(message.id, message.values, rtl) });
    return rtl ? fromTheRight(text) : text;
  };
}
