import { LIMITS } from '../../model/limits';
import type { Spot, WarningLog } from './warnings';

/** How many days a working week has. */
export const daysPerWeek = (workDays: number): number => workDays.toString(2).replaceAll('0', '').length;

/** A lag as files give it: in working days, in days of any kind, or as a share of the predecessor's length. */
export interface WrittenLag {
  amount: number;
  unit: 'working' | 'calendar' | 'percent';
}

interface LagSetting {
  workDays: number;
  /** In working days. */
  predecessorLength: () => number;
  warnings: WarningLog;
}

/** The nearest whole number of working days, with a warning unless that is what the file says. */
export function wholeLag({ amount, unit }: WrittenLag, spot: Spot, setting: LagSetting): number {
  if (amount === 0) return 0;
  const days =
    unit === 'percent'
      ? (amount / 100) * setting.predecessorLength()
      : amount * (unit === 'calendar' ? daysPerWeek(setting.workDays) / 7 : 1);
  const lag = Math.sign(days) * Math.min(LIMITS.lagDays, Math.round(Math.abs(days))) || 0;
  if (unit !== 'working' || lag !== days) setting.warnings.add('link_lag', spot.row, `${spot.text} → ${lag}`);
  return lag;
}
