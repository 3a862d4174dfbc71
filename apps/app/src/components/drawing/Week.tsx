import { dayOf, isWeekend, partsOf } from '@team-gantt/core/model/day';
import type { ReactNode } from 'react';
import { formatDay } from '@/i18n/dates';
import { localDigits } from '@/i18n/digits';
import { useTheme } from '@/ui/theme';
import { Box, Card, Words } from './shapes';

const COLUMN = 32;
const DAYS = Array.from({ length: 9 }, (_, index) => dayOf(2027, 6, 7 + index));
const TODAY = 2;

/** The stage's x at which a day's column begins. */
export const column = (index: number): number => 16 + index * COLUMN;

/** A small planner: nine days under their date strip. Its rows have the stage from y 56 to 204. */
export function Week({ holiday, children }: { holiday?: number; children: ReactNode }) {
  const { color } = useTheme();
  const shade = (day: number, index: number) => {
    if (index === holiday) return color.dueTint;
    return isWeekend(day) ? color.sunken : undefined;
  };
  return (
    <>
      <Card at={[15, 12, DAYS.length * COLUMN + 2, 196]}>
        {DAYS.map((day, index) => (
          <Box key={day} at={[index * COLUMN, 0, COLUMN, 196]} fill={shade(day, index)}>
            <Box at={[0, 5, COLUMN, 12]}>
              <Words size={8} tone="muted">
                {formatDay(day, 'weekdayInitial')}
              </Words>
            </Box>
            <Box at={[7, 18, 18, 18]} radius={9} fill={index === TODAY ? color.accent : undefined}>
              <Words tone={index === TODAY ? 'onAccent' : 'text'}>{localDigits(partsOf(day).day)}</Words>
            </Box>
          </Box>
        ))}
        <Box at={[0, 41, DAYS.length * COLUMN, 1]} fill={color.line} />
        <Box at={[(TODAY + 0.5) * COLUMN - 0.5, 42, 1, 154]} fill={color.accent} style={{ opacity: 0.5 }} />
      </Card>
      {children}
    </>
  );
}
