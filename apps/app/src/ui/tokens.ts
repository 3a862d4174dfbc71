import type { ProjectColor } from '@team-gantt/core/model/colors';

const light = {
  surface: '#ffffff',
  sunken: '#f6f7f9',
  line: '#e6e8ec',
  chip: '#eceef2',
  text: '#171a21',
  muted: '#5f6775',
  arrow: '#848c9b',
  accent: '#4f46e5',
  accentTint: '#eeedfd',
  onAccent: '#ffffff',
  late: '#c4261b',
  lateTint: '#fdeceb',
  due: '#93500b',
  dueTint: '#fdf1dc',
  holiday: '#fdf6e7',
  /** Sheets, menus and other things that float. */
  raised: '#ffffff',
  /** The edge of a control that must be found by its outline. */
  edge: '#d9dce3',
  hover: 'rgba(23, 26, 33, 0.05)',
  pressed: 'rgba(23, 26, 33, 0.1)',
  scrim: 'rgba(16, 18, 24, 0.4)',
  /** Toasts and tooltips. */
  inverse: '#171a21',
  onInverse: '#ffffff',
  accentOnInverse: '#b9b5ff',
};

const dark: typeof light = {
  surface: '#14161b',
  sunken: '#1a1d24',
  line: '#2a2e38',
  chip: '#2a2e38',
  text: '#eceef2',
  muted: '#9aa2b1',
  arrow: '#737c8d',
  accent: '#9d97ff',
  accentTint: '#27264a',
  onAccent: '#14161b',
  late: '#ff7a70',
  lateTint: '#41211f',
  due: '#f5bb6a',
  dueTint: '#382b17',
  holiday: '#26221a',
  raised: '#1c1f27',
  edge: '#363b48',
  hover: 'rgba(236, 238, 242, 0.07)',
  pressed: 'rgba(236, 238, 242, 0.13)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  inverse: '#343946',
  onInverse: '#ffffff',
  accentOnInverse: '#c4c0ff',
};

export interface Theme {
  scheme: 'light' | 'dark';
  color: typeof light;
  project: Record<ProjectColor, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    color: light,
    project: {
      blue: '#2563eb',
      green: '#0d8a6f',
      purple: '#8b4be0',
      amber: '#b7791f',
      cyan: '#0e8aa8',
      pink: '#c23ba5',
      lime: '#5c8f16',
      slate: '#5b6880',
    },
  },
  dark: {
    scheme: 'dark',
    color: dark,
    project: {
      blue: '#6b9fff',
      green: '#3fc5a5',
      purple: '#b78cf7',
      amber: '#e3b04f',
      cyan: '#4cc3e0',
      pink: '#e887d4',
      lime: '#9ccb52',
      slate: '#9aa8c0',
    },
  },
};

/** The narrowest window of each layout, in points. */
export const BREAKPOINTS = { tablet: 700, desktop: 1100 } as const;

export const RADIUS = { small: 6, control: 8, card: 12, sheet: 16, round: 999 } as const;

export const SHADOW = {
  knob: '0 1px 3px rgba(16, 18, 24, 0.2)',
  floating: '0 8px 28px rgba(16, 18, 24, 0.16), 0 1px 4px rgba(16, 18, 24, 0.08)',
} as const;
