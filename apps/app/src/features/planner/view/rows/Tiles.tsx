import type { ComponentType } from 'react';
import { useChart, useViewport } from '../../chart';
import type { Preview } from '../../scene/preview';
import { indexOf } from '../../scene/scene';
import { TILE_ROWS } from '../../viewport/metrics';
import { tilePool } from '../../viewport/viewport';
import { recycled, type Canvas } from '../canvas';
import type { TileProps } from './tile';

interface TilesProps extends Pick<TileProps, 'canvas' | 'holidays'> {
  Tile: ComponentType<TileProps>;
  /** Whether a drag can change how these tiles look. */
  minds?: (canvas: Canvas, preview: Preview) => boolean;
}

/** The tiles in view. Scrolling hands the views of a tile that left to the one that came. */
export function Tiles({ canvas, holidays, Tile, minds = () => true }: TilesProps) {
  const { chart, frame } = canvas;
  const firstTile = useViewport(chart, (state) => state.firstTile);
  const endTile = useViewport(chart, (state) => state.endTile);
  const days = useViewport(chart, (state) => state.days);
  const screen = useViewport(chart, (state) => state.screen);
  const revision = useChart(chart, (state) => state.revision);
  const changed = useChart(chart, (state) => state.changed);
  const preview = useChart(chart, (state) => (state.preview && minds(canvas, state.preview) ? state.preview : null));
  const picked = useChart(chart, (state) => state.picked?.ids);
  const selected = chart.scene.find(useChart(chart, (state) => state.selected));
  const selectedRow = selected ? indexOf(selected) : -1;
  const pool = tilePool(frame);

  return recycled(firstTile, Math.min(endTile, Math.ceil(chart.scene.rowCount / TILE_ROWS)), pool).map((tile) => {
    const firstRow = tile * TILE_ROWS;
    const touches = (top: number, bottom: number) => bottom >= firstRow && top < firstRow + TILE_ROWS;
    return (
      <Tile
        key={tile % pool}
        {...{ canvas, firstRow, holidays, days, screen, picked }}
        revision={touches(...changed.reach) ? revision : changed.since}
        preview={preview && touches(...preview.reach) ? preview : null}
        selectedRow={touches(selectedRow, selectedRow) ? selectedRow : null}
      />
    );
  });
}
