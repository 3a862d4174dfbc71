import { i18n } from '@lingui/core';
import type { DueDigest } from '@team-gantt/core/rules/due';
import { clearDue, refreshDue, watchDue } from '@/data/due';
import { widgets } from '@/platform/widgets';
import { widgetDays } from './widget-days';

let shown = '';

async function show(digest: DueDigest): Promise<void> {
  const days = widgetDays(digest, widgets.daysAhead);
  // Most edits change nothing here. The zone counts, since it moves the midnights.
  const wanted = JSON.stringify([days, new Date().getTimezoneOffset()]);
  if (wanted !== shown) await widgets.show(days);
  shown = wanted;
}

/** Keeps the widgets, or in a browser the icon's badge, in step with the plans. */
export function start(): () => void {
  const stops = widgets.isAvailable ? [watchDue(show), i18n.on('change', refreshDue)] : [];
  return () => stops.forEach((stop) => stop());
}

export async function erase(): Promise<void> {
  if (widgets.isAvailable) await clearDue(show);
}
