import type { Direction } from '@team-gantt/core/rules/direction';
import { Platform, type TextStyle } from 'react-native';
import { create } from 'zustand';

/** The language decides it, not the system, so that it changes without a restart. */
export const useDirection = create<Direction>(() => 'ltr');

/** For handlers, and for whatever is drawn anew with another language. */
export const isRtl = (): boolean => useDirection.getState() === 'rtl';

/** A sideways distance on the screen as a distance in the direction of reading, and the other way round. */
export const forward = (distance: number): number => (isRtl() ? -distance : distance);

/** A point's distance from the left of something as its distance from the start, and the other way round. */
export const fromStart = (x: number, width: number): number => (isRtl() ? width - x : x);

const OPPOSITE_KEYS: Record<string, string> = { ArrowLeft: 'ArrowRight', ArrowRight: 'ArrowLeft' };

/** Key maps are written for left to right. This gives the key that stands for one there, and the other way round. */
export const mirrorKey = (key: string): string => (isRtl() && OPPOSITE_KEYS[key]) || key;

/** A screen's safe area, which is given by left and right. */
export const sidesOf = ({ left, right }: { left: number; right: number }) =>
  isRtl() ? { start: right, end: left } : { start: left, end: right };

/** By the layout's direction, whatever the text's own. Phones read left and right as start and end. */
export const ALIGN = (
  Platform.OS === 'web' ? { start: 'start', end: 'end' } : { start: 'left', end: 'right' }
) as Record<'start' | 'end', TextStyle['textAlign']>;
