import { i18n } from '@lingui/core';
import { refreshDue, watchDue } from '@/data/due';
import { widgets } from '@/platform/widgets';
import { widgetDays } from './widget-days';

/** Keeps the widgets, or in a browser the icon's badge, in step with the plans. */
export function start(): () => void {
  if (!widgets.isAvailable) return () => {};
  let shown = '';
  const stops = [
    watchDue(async (digest) => {
      const days = widgetDays(digest);
      // Most edits change nothing here. The zone counts, since it moves the midnights.
      const wanted = JSON.stringify([days, new Date().getTimezoneOffset()]);
      if (wanted !== shown) await widgets.show(days);
      shown = wanted;
    }),
    i18n.on('change', refreshDue),
  ];
  return () => stops.forEach((stop) => stop());
}
