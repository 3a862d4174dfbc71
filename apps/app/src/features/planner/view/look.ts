import type { ProjectColor } from '@team-gantt/core/model/colors';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { useDirection } from '@/ui/direction';
import { webProps } from '@/ui/keys';
import { useTheme } from '@/ui/theme';
import { RADIUS, SHADOW, type Theme } from '@/ui/tokens';
import { TITLE_INSET } from '../scene/captions';
import { LANE_HEIGHT, STRIP_HEIGHT, type Metrics } from '../viewport/metrics';

export type Tone = ProjectColor | 'late';

/** Opaque, so that lines behind a bar do not show through it. */
function blend(ink: string, ground: string, share: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  return `rgb(${[1, 3, 5].map((at) => Math.round(channel(ink, at) * share + channel(ground, at) * (1 - share))).join(', ')})`;
}

function toneStyles({ color, project, scheme }: Theme, tone: Tone) {
  const ink = tone === 'late' ? color.late : project[tone];
  const tint = (share: number) => blend(ink, color.surface, share);
  return StyleSheet.create({
    bar: { backgroundColor: tint(0.16), borderColor: tone === 'late' ? ink : tint(0.45) },
    finished: { backgroundColor: tint(0.12), borderColor: tint(0.3) },
    critical: { backgroundColor: tint(0.16), borderColor: color.text, boxShadow: `0 0 0 1px ${color.text}` },
    criticalSolid: { backgroundColor: ink, boxShadow: `0 0 0 2px ${color.text}` },
    progress: { backgroundColor: tint(scheme === 'dark' ? 0.4 : 0.42) },
    track: { backgroundColor: tint(0.27) },
    solid: { backgroundColor: ink },
  });
}

const cursor = (name: string): ViewStyle => webProps({ cursor: name });

// Phones need the clip to round a label's background. In a browser it would only slow painting.
const ROUNDED = Platform.OS === 'web' ? {} : ({ overflow: 'hidden' } as const);

function sheetFor({ color }: Theme, { rowHeight, barHeight, fontSize, textScale, touch }: Metrics) {
  // The header and the round marks keep their size, so their text can grow only a little.
  const confined = (size: number) => Math.round(size * Math.min(textScale, 1.2));
  const headerSize = confined(fontSize / textScale);
  const absolute = { position: 'absolute' } as const;
  const line = { display: 'flex', flexDirection: 'row', alignItems: 'center' } as const;
  const centred = { ...line, justifyContent: 'center' } as const;
  const text = { color: color.text, fontSize: fontSize + 1, lineHeight: 20 * textScale, flexShrink: 1 };
  const caption = { ...text, fontSize, fontWeight: '500' } as const;
  const overArrow = { borderRadius: 4, backgroundColor: color.surface };
  const badge = {
    fontSize: fontSize - 2,
    lineHeight: 18 * textScale,
    fontWeight: '600',
    paddingHorizontal: 7,
    borderRadius: 9,
    ...ROUNDED,
    flexShrink: 0,
  } as const;
  const dayNumber = {
    color: color.text,
    fontSize: headerSize + 1,
    fontWeight: '500',
    lineHeight: 24,
    textAlign: 'center',
  } as const;
  const progress = { height: barHeight - 2, borderTopStartRadius: 5, borderBottomStartRadius: 5 };
  const overline = { color: color.muted, fontSize: confined(11), lineHeight: 16 };
  return StyleSheet.create({
    free: absolute,
    tile: { ...absolute, start: 0, ...webProps({ contain: 'size layout style' }) },

    inert: { pointerEvents: 'none' },
    // Without a clip, a browser paints it together with its neighbours.
    glyph: { flexShrink: 0, overflow: 'visible' },

    bar: {
      ...absolute,
      height: barHeight,
      borderWidth: 1,
      borderRadius: RADIUS.small,
      ...cursor('grab'),
    },
    milestone: { ...absolute, ...centred, height: barHeight, ...cursor('grab') },
    diamond: { width: 15, height: 15, flexShrink: 0, borderRadius: 2, transform: [{ rotate: '45deg' }] },
    summary: { ...absolute, borderRadius: RADIUS.small },
    progress,
    progressUnderText: { ...progress, marginStart: 1 - TITLE_INSET, marginBottom: -progress.height },
    summaryProgress: { height: '100%', borderRadius: RADIUS.small },
    barText: {
      ...absolute,
      ...line,
      start: TITLE_INSET - 1,
      end: 3,
      top: 0,
      bottom: 0,
      gap: 6,
      justifyContent: 'space-between',
    },
    barTitle: { ...caption, ...absolute, top: 0, start: TITLE_INSET - 1, end: 2, lineHeight: barHeight - 2 },
    barFont: { ...caption, lineHeight: barHeight - 2 },
    beside: { ...absolute, ...line, height: rowHeight, gap: 8, pointerEvents: 'none' },
    atEnd: { justifyContent: 'flex-end' },
    caption,
    overArrow,
    captionOverArrow: { ...caption, ...overArrow, paddingHorizontal: 2 },
    muted: { color: color.muted },
    badge,
    loneBadge: { ...badge, ...absolute, marginTop: (rowHeight - badge.lineHeight) / 2, pointerEvents: 'none' },
    upcoming: { color: color.muted, backgroundColor: color.chip },
    done: { color: color.muted, backgroundColor: color.chip },
    dueToday: { color: color.due, backgroundColor: color.dueTint },
    overdue: { color: color.late, backgroundColor: color.lateTint },
    noted: { color: color.text, backgroundColor: color.chip },
    pointer: {
      ...absolute,
      ...line,
      height: rowHeight,
      gap: 4,
      ...webProps({ pointerEvents: 'auto' }),
      ...cursor('pointer'),
    },
    chevron: {
      color: color.muted,
      fontSize: 18,
      lineHeight: 20,
      paddingBottom: 3,
      paddingHorizontal: 3,
      flexShrink: 0,
    },
    pointerText: { ...text, fontSize: touch ? fontSize : 12, color: color.muted },
    rule: { ...absolute, start: 0, height: 1, backgroundColor: color.line },

    row: { ...absolute, start: 0, height: rowHeight },
    selectedRow: { backgroundColor: color.accentTint },
    pickedBand: { ...absolute, start: 0, height: rowHeight, backgroundColor: color.accent, opacity: 0.1 },
    check: {
      ...centred,
      width: touch ? 20 : 16,
      height: touch ? 20 : 16,
      borderWidth: 1.5,
      borderRadius: 10,
      borderColor: color.arrow,
      backgroundColor: color.surface,
    },
    checked: { borderColor: color.accent, backgroundColor: color.accent },
    comments: { ...line, height: 20, gap: 2, paddingHorizontal: 3, borderRadius: 10 },
    floating: { backgroundColor: color.surface, boxShadow: `0 0 0 1px ${color.line}` },
    commentCount: { color: color.muted, fontSize: confined(11), lineHeight: 16, fontWeight: '600', flexShrink: 0 },
    name: { ...text, ...absolute, lineHeight: rowHeight },
    nameFont: { ...text, lineHeight: rowHeight },
    initials: {
      ...absolute,
      ...ROUNDED,
      top: (rowHeight - 22) / 2,
      width: 22,
      lineHeight: 22,
      borderRadius: 11,
      textAlign: 'center',
      fontSize: 9,
      fontWeight: '700',
      color: color.text,
      backgroundColor: color.chip,
    },
    inLine: { position: 'relative', top: 0, flexShrink: 0 },
    heading: { ...absolute, ...line, gap: 8 },
    projectName: { ...text, fontSize: fontSize + (touch ? 2 : 1), fontWeight: '600' },
    parentName: { ...text, fontWeight: '600' },
    count: { ...text, color: color.muted, flexShrink: 0 },
    swatch: { width: 10, height: 10, borderRadius: 3, flexShrink: 0 },
    button: { ...absolute, ...centred, ...webProps({ pointerEvents: 'auto' }), ...cursor('pointer') },
    tray: {
      ...absolute,
      top: 6,
      bottom: 6,
      borderWidth: 1,
      borderColor: color.line,
      borderRadius: RADIUS.control,
      backgroundColor: color.surface,
    },
    pressable: { ...webProps({ pointerEvents: 'auto' }), ...cursor('pointer') },
    skeleton: { ...absolute, height: 10, borderRadius: 5, backgroundColor: color.chip },

    busy: { ...absolute, height: 4, backgroundColor: color.arrow },
    crowded: {
      ...absolute,
      color: color.due,
      backgroundColor: color.dueTint,
      borderWidth: 1,
      borderColor: color.due,
      fontSize: confined(11),
      lineHeight: 14,
      fontWeight: '600',
      textAlign: 'center',
      borderRadius: 3,
      ...ROUNDED,
    },

    column: { ...absolute, top: 0, bottom: 0 },
    weekend: { backgroundColor: color.sunken },
    holiday: { backgroundColor: color.holiday },
    gridLine: { backgroundColor: color.line },
    todayLine: { backgroundColor: blend(color.accent, color.surface, 0.6) },

    dateCell: { ...absolute, top: 0, height: STRIP_HEIGHT, paddingTop: 5, ...cursor('pointer') },
    periodCell: { ...absolute, top: 0, height: STRIP_HEIGHT, paddingTop: 5, paddingStart: 8, ...cursor('pointer') },
    overline,
    weekday: { ...overline, fontWeight: '400', textAlign: 'center' },
    dayNumber,
    circledDay: { ...dayNumber, width: 24, marginHorizontal: 'auto', borderRadius: 12, ...ROUNDED },
    period: { color: color.text, fontSize: headerSize, fontWeight: '500', lineHeight: 24 },
    today: { color: color.onAccent, backgroundColor: color.accent, fontWeight: '600' },
    marked: { color: color.accent, backgroundColor: color.accentTint },
    current: { color: color.accent, fontWeight: '600' },
    festive: { color: color.due },
    lane: { ...absolute, top: STRIP_HEIGHT, height: LANE_HEIGHT, ...cursor('pointer') },
    chip: { ...absolute, height: 20, borderRadius: 5 },
    event: { backgroundColor: color.chip },
    chipText: { color: color.text, fontSize: confined(11), lineHeight: 20, paddingStart: 4, paddingEnd: 1 },
    more: {
      color: color.muted,
      fontSize: confined(11),
      fontWeight: '600',
      lineHeight: 20,
      textAlign: 'center',
    },

    ring: {
      ...absolute,
      borderWidth: 2,
      borderRadius: RADIUS.small + 3,
      borderColor: color.accent,
      pointerEvents: 'none',
    },
    refused: { borderColor: color.late },
    grip: { ...absolute, ...centred, height: barHeight, ...cursor('ew-resize') },
    gripMark: { position: 'relative', width: 2, height: 10, borderRadius: 1, backgroundColor: color.muted },
    dotArea: { ...absolute, ...centred, width: 16, height: rowHeight, ...cursor('crosshair') },
    dot: {
      width: 10,
      height: 10,
      borderRadius: 5,
      borderWidth: 2,
      borderColor: color.accent,
      backgroundColor: color.surface,
    },
    dates: {
      color: color.onInverse,
      backgroundColor: color.inverse,
      fontSize: confined(12),
      lineHeight: 22,
      fontWeight: '500',
      paddingHorizontal: 8,
      borderRadius: RADIUS.small,
      flexShrink: 1,
      ...ROUNDED,
    },
    hint: { color: color.due, backgroundColor: color.dueTint, boxShadow: `0 0 0 1px ${color.due}` },
    ghost: {
      ...absolute,
      height: barHeight,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: RADIUS.small,
      borderColor: color.accent,
      backgroundColor: color.accentTint,
    },
    span: { ...absolute, top: STRIP_HEIGHT - 2, height: 3, borderRadius: 2, backgroundColor: color.accent },
    lifted: {
      ...absolute,
      ...line,
      height: rowHeight - 4,
      paddingHorizontal: 16,
      borderWidth: 1,
      borderColor: color.line,
      borderRadius: RADIUS.control,
      backgroundColor: color.raised,
      boxShadow: SHADOW.floating,
      opacity: 0.94,
    },
    vacated: { ...absolute, start: 0, height: rowHeight, backgroundColor: color.surface, opacity: 0.7 },
    dropLine: { ...absolute, height: 2, borderRadius: 1, backgroundColor: color.accent },
  });
}

/** Everything that rows need of the theme, as one prop, so that no row needs a hook. */
export interface Look {
  color: Theme['color'];
  styles: ReturnType<typeof sheetFor>;
  tone(name: Tone): ReturnType<typeof toneStyles>;
}

const looks = new Map<string, Look>();

export function useLook(metrics: Metrics): Look {
  const theme = useTheme();
  // In a browser a style's class names depend on the direction.
  const key = `${theme.scheme} ${metrics.touch} ${metrics.textScale} ${useDirection()}`;
  let look = looks.get(key);
  if (!look) {
    const tones: Partial<Record<Tone, ReturnType<typeof toneStyles>>> = {};
    look = {
      color: theme.color,
      styles: sheetFor(theme, metrics),
      tone: (name) => (tones[name] ??= toneStyles(theme, name)),
    };
    looks.set(key, look);
  }
  return look;
}
