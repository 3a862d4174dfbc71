import type { ReactNode } from 'react';
import type { Chart } from '../../chart';
import type { Metrics } from '../../viewport/metrics';

/** A shell holds the scrollers, keeps the four layers in step, and feeds the chart its size, scrolling and input. */
export interface ShellProps {
  chart: Chart;
  metrics: Metrics;
  label: string;
  /** Scrolls sideways only. */
  header: ReactNode;
  /** Scrolls both ways. */
  body: ReactNode;
  /** Scrolls up and down only, over the body. */
  pinned: ReactNode;
  /** As `pinned`, and handles its own touches. */
  editor: ReactNode;
}
