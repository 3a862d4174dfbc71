import type { DayRange } from '@team-gantt/core/model/day';
import type { TaskIds } from '../../chart-state';
import type { Stretch } from '../../scene/captions';
import type { Preview } from '../../scene/preview';
import { sameFields } from '../../scene/same-fields';
import type { TaskRow } from '../../scene/scene';
import { TILE_ROWS } from '../../viewport/metrics';
import { range, type Canvas } from '../canvas';

export const SLOTS = range(0, TILE_ROWS);

export interface TileProps {
  canvas: Canvas;
  firstRow: number;
  /** Only there to draw the tile again when the scene has changed. */
  revision: number;
  /** As is this, since a link's lag counts working days. */
  holidays?: unknown;
  days: DayRange;
  screen: Stretch | null;
  /** Null unless it concerns this tile, and so is the next. */
  preview: Preview | null;
  selectedRow: number | null;
  picked: TaskIds | undefined;
}

type CaptionsOf = (canvas: Canvas, row: TaskRow, preview: Preview | null, screen: Stretch | null) => object | null;

/**
 * For `memo`. The screen slides on every frame, and seldom moves a caption of any one tile. `moving` names the props
 * that a tile needs for its captions alone, if at all.
 */
export function looksTheSame(captionsOf: CaptionsOf, moving: readonly ('screen' | 'preview' | 'days')[]) {
  const known = new WeakMap<TileProps, (object | null)[]>();
  function captionsIn(tile: TileProps) {
    const { canvas, firstRow, preview, screen } = tile;
    const captions =
      known.get(tile) ??
      SLOTS.map((slot) => {
        const row = canvas.chart.scene.rowAt(firstRow + slot);
        return row?.node ? captionsOf(canvas, row, preview, screen) : null;
      });
    known.set(tile, captions);
    return captions;
  }

  return (before: TileProps, now: TileProps): boolean => {
    if (!sameFields(before, now, moving)) return false;
    if (before.screen === now.screen && before.preview === now.preview) return true;
    const drawn = captionsIn(before);
    return captionsIn(now).every((captions, slot) => sameFields(drawn[slot], captions));
  };
}
