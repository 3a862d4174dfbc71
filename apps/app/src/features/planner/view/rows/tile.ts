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

/** For `memo`. The screen slides on every frame, and seldom moves a caption of any one tile. */
export const looksTheSame =
  (captionsOf: CaptionsOf) =>
  (before: TileProps, now: TileProps): boolean => {
    const { canvas, firstRow, preview, screen } = now;
    if (!sameFields(before, now, 'screen')) return false;
    return (
      before.screen === screen ||
      SLOTS.every((slot) => {
        const row = canvas.chart.scene.rowAt(firstRow + slot);
        return (
          !row?.node ||
          sameFields(captionsOf(canvas, row, preview, before.screen), captionsOf(canvas, row, preview, screen))
        );
      })
    );
  };
