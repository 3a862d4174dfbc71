import { useLingui } from '@lingui/react/macro';
import { useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data/today';
import { useViewport, type Chart } from '../chart';
import type { Metrics } from '../viewport/metrics';
import { Columns } from './Columns';
import { Corner } from './header/Corner';
import { Header } from './header/Header';
import { LiftedRow } from './LiftedRow';
import { useLook } from './look';
import { Marks } from './Marks';
import { BarTile } from './rows/BarTile';
import { PinnedTile } from './rows/PinnedTile';
import { Tiles } from './rows/Tiles';
import { Shell } from './shell/Shell';
import { TitleEditor } from './TitleEditor';

export function Timeline({ chart, metrics }: { chart: Chart; metrics: Metrics }) {
  const { t } = useLingui();
  const frame = useViewport(chart, (state) => state.frame);
  const look = useLook(frame.metrics);
  const today = useToday();
  useLayoutEffect(() => chart.viewport.setMetrics(metrics), [chart, metrics]);

  const canvas = useMemo(() => ({ chart, frame, look, today }), [chart, frame, look, today]);
  const measured = frame.width > 0;
  return (
    <View style={styles.fill}>
      <Shell
        chart={chart}
        metrics={metrics}
        label={t`Timeline`}
        header={measured && <Header canvas={canvas} />}
        body={
          measured && (
            <>
              <Columns canvas={canvas} />
              <Tiles canvas={canvas} Tile={BarTile} />
              <Marks canvas={canvas} />
            </>
          )
        }
        pinned={
          measured && (
            <>
              <Tiles canvas={canvas} Tile={PinnedTile} />
              <LiftedRow canvas={canvas} />
            </>
          )
        }
        editor={<TitleEditor canvas={canvas} />}
      />
      {metrics.nameWidth > 0 && <Corner width={metrics.nameWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
