import { plural, t } from '@lingui/core/macro';
import type { DayRange } from '@team-gantt/core/model/day';
import { memo } from 'react';
import { initialsOf } from '@/components/initials';
import { replica } from '@/data/replica';
import { i18n } from '@/i18n/setup';
import { activateById } from '../input/taps';
import { idOf } from '../scene/scene';
import { xOfDay, yOfRow, type Canvas } from '../view/canvas';
import { Glyph } from '../view/Glyph';
import { Box, Label } from '../view/primitives/Primitives';
import { rowBox } from '../view/rows/Names';
import type { TileProps } from '../view/rows/tile';
import { Tiles } from '../view/rows/Tiles';
import { testIdOf } from '../view/test-ids';
import { TILE_ROWS } from '../viewport/metrics';
import { NOBODY } from './criteria';
import { PersonSection } from './person-sections';

const peopleIn = ({ canvas, firstRow }: TileProps) =>
  canvas.chart.scene.sectionsIn(firstRow, firstRow + TILE_ROWS).filter((section) => section instanceof PersonSection);

function nameOf({ person }: PersonSection): string {
  if (person?.id === NOBODY) return t`Unassigned`;
  return person?.name || (person?.id === replica.userId ? t`Me` : t`A former member`);
}

function PersonName({ canvas, section, selected }: { canvas: Canvas; section: PersonSection; selected: boolean }) {
  const { chart, frame, look } = canvas;
  const { styles } = look;
  const { row, height } = rowBox(canvas, selected);
  const id = idOf({ kind: 'person', section });
  const name = nameOf(section);
  const { overlapping } = section.workload;
  const overlaps = overlapping > 0 && plural(overlapping, { one: '# overlapping', other: '# overlapping' });
  const tasks = plural(section.taskCount, { one: '# task', other: '# tasks' });
  const { nameWidth } = frame.metrics;
  return (
    <Box {...row} y={yOfRow(frame, section.top)}>
      {section.top > 0 && nameWidth > 0 && <Box style={styles.rule} y={0} width={nameWidth} />}
      <Box
        testID={testIdOf(id)}
        label={[name, tasks, overlaps].filter(Boolean).join(', ')}
        expanded={!section.collapsed}
        current={selected}
        onActivate={() => activateById(chart, id, 'toggle')}
        style={styles.heading}
        tone={styles.pressable}
        x={12}
        y={0}
        width={row.width - 20}
        height={height}
      >
        <Glyph look={look} name={section.collapsed ? 'forward' : 'down'} />
        {section.person?.name !== '' && (
          <Label fits style={styles.initials} tone={styles.inLine}>
            {initialsOf(name)}
          </Label>
        )}
        <Label style={styles.projectName}>{name}</Label>
        <Label style={styles.count}>{i18n.number(section.taskCount)}</Label>
        {overlaps && (nameWidth === 0 || nameWidth >= 240) && (
          <Label fits style={styles.badge} tone={styles.dueToday}>
            {overlaps}
          </Label>
        )}
      </Box>
    </Box>
  );
}

/** A thin line where the person has one task, and a thick one, with the number, where they have more. */
function Load({ canvas: { frame, look }, section, days }: { canvas: Canvas; section: PersonSection; days: DayRange }) {
  const { styles } = look;
  const { rowHeight, nameWidth } = frame.metrics;
  const top = yOfRow(frame, section.top);
  const middle = top + (nameWidth > 0 ? rowHeight / 2 : rowHeight - 7);
  return (
    <>
      {section.top > 0 && <Box style={styles.rule} y={top} width={frame.contentWidth} />}
      {section.workload.runsIn(days).map(({ startDate, endDate, tasks }) => {
        const x = xOfDay(frame, startDate);
        const width = xOfDay(frame, endDate + 1) - x;
        const text = `×${i18n.number(tasks)}`;
        return tasks === 1 ? (
          <Box key={startDate} style={styles.busy} x={x} y={middle - 2} width={width} />
        ) : (
          <Label key={startDate} fits style={styles.crowded} x={x} y={middle - 8} width={width}>
            {width > text.length * 7 ? text : ' '}
          </Label>
        );
      })}
    </>
  );
}

const TILES = {
  names: memo(function NameTile(tile: TileProps) {
    return peopleIn(tile).map((section) => (
      <PersonName
        key={section.top}
        canvas={tile.canvas}
        section={section}
        selected={tile.selectedRow === section.top}
      />
    ));
  }),
  bars: memo(function LoadTile(tile: TileProps) {
    return peopleIn(tile).map((section) => (
      <Load key={section.top} canvas={tile.canvas} section={section} days={tile.days} />
    ));
  }),
};

/** The people's own rows, in one of the timeline's layers. */
export function PersonRows({ canvas, layer }: { canvas: Canvas; layer: keyof typeof TILES }) {
  return <Tiles canvas={canvas} Tile={TILES[layer]} />;
}
