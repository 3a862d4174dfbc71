import type { Attachment } from '@team-gantt/core/model/posts';
import type { ReactNode } from 'react';
import { forward } from '@/ui/direction';

export interface StageProps {
  picture: Attachment;
  /** 1 for the next picture, and -1 for the one before. */
  onTurn: (by: number) => void;
  onClose: () => void;
  children: ReactNode;
}

const SWIPE = 64;

/** What a finished swipe means: sideways turns the page, and down closes. */
export function endSwipe(x: number, y: number, { onTurn, onClose }: Pick<StageProps, 'onTurn' | 'onClose'>): void {
  if (Math.abs(x) > Math.max(SWIPE, Math.abs(y))) onTurn(-Math.sign(forward(x)));
  else if (y > SWIPE * 1.5) onClose();
}
