import type { ComponentType } from 'react';
import { useChart, useViewport } from '../../chart';
import type { ChartState } from '../../chart-state';
import type { Preview } from '../../scene/preview';
import type { Reach } from '../../scene/reach';
import { indexOf } from '../../scene/scene';
import { tilesToDraw } from '../../viewport/drawn';
import { TILE_ROWS } from '../../viewport/metrics';
import { tilePool, type ViewportState } from '../../viewport/viewport';
import { recycled, type Canvas } from '../canvas';
import type { TileProps } from './tile';

interface TilesProps extends Pick<TileProps, 'canvas' | 'holidays'> {
  Tile: ComponentType<TileProps>;
  /** Whether a drag can change how these tiles look. */
  minds?: (canvas: Canvas, preview: Preview) => boolean;
}

const reaches = (reach: Reach, firstRow: number) => reach[1] >= firstRow && reach[0] < firstRow + TILE_ROWS;

// Made once, since a new selector costs its hook an effect on every frame.
const firstTileOf = (state: ViewportState) => state.firstTile;
const endTileOf = (state: ViewportState) => state.endTile;
const daysOf = (state: ViewportState) => state.days;
const screenOf = (state: ViewportState) => state.screen;
const restingScreenOf = (state: ViewportState) => state.restingScreen;
const revisionOf = (state: ChartState) => state.revision;
const pickedOf = (state: ChartState) => state.picked?.ids;
const selectedOf = (state: ChartState) => state.selected;

/** The tiles in view. Scrolling hands the views of a tile that left to the one that came. */
export function Tiles({ canvas, holidays, Tile, minds }: TilesProps) {
  const { chart, frame } = canvas;
  const firstTile = useViewport(chart, firstTileOf);
  const endTile = useViewport(chart, endTileOf);
  const days = useViewport(chart, daysOf);
  const screen = useViewport(chart, screenOf);
  const restingScreen = useViewport(chart, restingScreenOf);
  const revision = useChart(chart, revisionOf);
  const preview = useChart(chart, (state) =>
    state.preview && (!minds || minds(canvas, state.preview)) ? state.preview : null,
  );
  const picked = useChart(chart, pickedOf);
  const selected = chart.scene.find(useChart(chart, selectedOf));
  const selectedRow = selected ? indexOf(selected) : -1;
  const { changed } = chart.state;
  const pool = tilePool(frame);
  const shown = tilesToDraw(chart.viewport.y, frame.metrics.rowHeight, false);

  return recycled(firstTile, Math.min(endTile, Math.ceil(chart.scene.rowCount / TILE_ROWS)), pool).map((tile) => {
    const firstRow = tile * TILE_ROWS;
    return (
      <Tile
        key={tile % pool}
        canvas={canvas}
        firstRow={firstRow}
        holidays={holidays}
        days={days}
        picked={picked}
        screen={tile >= shown.firstTile && tile < shown.endTile ? screen : restingScreen}
        revision={reaches(changed.reach, firstRow) ? revision : changed.since}
        preview={preview && reaches(preview.reach, firstRow) ? preview : null}
        selectedRow={selectedRow >= firstRow && selectedRow < firstRow + TILE_ROWS ? selectedRow : null}
      />
    );
  });
}
