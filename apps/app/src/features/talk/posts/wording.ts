import { t } from '@lingui/core/macro';
import { localDay, partsOf, type Day } from '@team-gantt/core/model/day';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import type { StorageFailure } from '@team-gantt/core/sync/key-value';
import { describeRefusal } from '@/data/refusals';
import { formatDay, formatTime } from '@/i18n/dates';

export function describeDay(day: Day, today: Day): string {
  if (day === today) return t`Today`;
  if (day === today - 1) return t`Yesterday`;
  return formatDay(day, partsOf(day).year === partsOf(today).year ? 'withWeekday' : 'medium');
}

/** The time if it was today, and otherwise the day. */
export function describeWhen(instant: number, today: Day): string {
  const day = localDay(new Date(instant));
  return day === today ? formatTime(instant) : describeDay(day, today);
}

export function describeChatFailure(failure: Refusal | StorageFailure): string {
  if (typeof failure === 'string') return t`This could not be saved on the device. Free some space, and try again.`;
  if (failure.code === 'missing') return t`You are no longer in this chat.`;
  return failure.code === 'plan' ? t`Writing in chats needs Pro.` : describeRefusal(failure);
}
