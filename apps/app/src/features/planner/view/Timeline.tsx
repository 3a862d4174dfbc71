import { useLingui } from '@lingui/react/macro';
import { memo, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHolidays, useShownRegions } from '@/data/holidays';
import { useToday } from '@/data/today';
import { useChart, useViewport, type Chart } from '../chart';
import { onRequest } from '../on-request';
import type { Metrics } from '../viewport/metrics';
import { Columns } from './Columns';
import { Corner } from './header/Corner';
import { Header } from './header/Header';
import { LiftedRow } from './LiftedRow';
import { useLook } from './look';
import { Marks } from './Marks';
import { BarTile } from './rows/BarTile';
import { isAtEdge, PinnedTile } from './rows/PinnedTile';
import { Tiles } from './rows/Tiles';
import { Island } from './shell/Island';
import { Shell } from './shell/Shell';
import { TitleEditor } from './TitleEditor';

const PersonRows = onRequest('PersonRows');

interface TimelineProps {
  chart: Chart;
  metrics: Metrics;
}

const Layers = memo(function Layers({ chart, metrics }: TimelineProps) {
  const { t } = useLingui();
  const frame = useViewport(chart, (state) => state.frame);
  const look = useLook(frame.metrics);
  const today = useToday();
  const byRegion = useHolidays(useShownRegions());
  const showsCritical = useChart(chart, (state) => state.showsCritical);
  const byPerson = useChart(chart, (state) => state.criteria.byPerson);
  useLayoutEffect(() => chart.viewport.setMetrics(metrics), [chart, metrics]);

  const canvas = useMemo(
    () => ({ chart, frame, look, today, showsCritical }),
    [chart, frame, look, today, showsCritical],
  );
  const measured = frame.width > 0;
  return (
    <Shell
      chart={chart}
      metrics={metrics}
      label={t`Timeline`}
      header={measured && <Header canvas={canvas} byRegion={byRegion} />}
      body={
        measured && (
          <>
            <Columns canvas={canvas} byRegion={byRegion} />
            <Tiles canvas={canvas} holidays={byRegion} Tile={BarTile} />
            {byPerson && <PersonRows canvas={canvas} layer="bars" />}
            <Marks canvas={canvas} />
          </>
        )
      }
      pinned={
        measured && (
          <>
            <Tiles canvas={canvas} holidays={showsCritical && byRegion} Tile={PinnedTile} minds={isAtEdge} />
            {byPerson && <PersonRows canvas={canvas} layer="names" />}
            <LiftedRow canvas={canvas} />
          </>
        )
      }
      editor={<TitleEditor canvas={canvas} />}
    />
  );
});

export function Timeline({ chart, metrics }: TimelineProps) {
  return (
    <View style={styles.fill}>
      <Island>
        <Layers chart={chart} metrics={metrics} />
      </Island>
      {metrics.nameWidth > 0 && <Corner chart={chart} width={metrics.nameWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
