import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Icon } from '@/ui/icon';
import { Mirror } from '@/ui/Mirror';
import { Path, Svg } from '@/ui/svg';
import { Text, type Tone } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SHADOW } from '@/ui/tokens';

export const STAGE = { width: 320, height: 220 };

/** x, y, width and height on the stage. */
export type At = readonly [number, number, number, number];

/** Holds a picture drawn at `STAGE` size, scaled to a width. It is decoration, so screen readers skip it. */
export function Stage({ width, children }: { width: number; children: ReactNode }) {
  const scale = width / STAGE.width;
  return (
    <View aria-hidden style={[styles.frame, { width, height: STAGE.height * scale }]}>
      <View style={[STAGE, { flexShrink: 0, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

interface BoxProps {
  at: At;
  fill?: string;
  radius?: number;
  style?: ViewStyle;
  /** Centred, unless they are boxes themselves. */
  children?: ReactNode;
}

export function Box({ at: [start, top, width, height], fill, radius = 0, style, children }: BoxProps) {
  return (
    <View style={[styles.box, { start, top, width, height, backgroundColor: fill, borderRadius: radius }, style]}>
      {children}
    </View>
  );
}

export function Card({ style, ...box }: BoxProps) {
  const { color } = useTheme();
  return <Box radius={14} fill={color.raised} {...box} style={{ ...styles.card, borderColor: color.line, ...style }} />;
}

interface WordsProps {
  tone?: Tone;
  size?: number;
  bold?: boolean;
  children: ReactNode;
}

export function Words({ tone, size = 10, bold, children }: WordsProps) {
  const font = { fontSize: size, lineHeight: Math.round(size * 1.3), fontWeight: bold ? '600' : '500' } as const;
  return (
    <Text tone={tone} numberOfLines={1} allowFontScaling={false} style={font}>
      {children}
    </Text>
  );
}

/** Words that start at a point. */
export function Caption({ x, y, width = 120, ...words }: WordsProps & { x: number; y: number; width?: number }) {
  return (
    <Box at={[x, y, width, 16]} style={styles.fromStart}>
      <Words {...words} />
    </Box>
  );
}

export function Pill({ at, fill, ...words }: WordsProps & { at: At; fill: string }) {
  return (
    <Box at={at} fill={fill} radius={at[3] / 2} style={styles.padded}>
      <Words size={9} bold {...words} />
    </Box>
  );
}

/** A floating note that ends at `x`, and is as wide as its words are in any language. */
export function Note({ x, y, icon: Glyph, children }: { x: number; y: number; icon: Icon; children: string }) {
  const { color } = useTheme();
  const place = { end: STAGE.width - x, top: y };
  return (
    <View
      style={[styles.box, styles.card, styles.note, place, { backgroundColor: color.raised, borderColor: color.line }]}
    >
      <Glyph size={13} color={color.accent} />
      <Words bold>{children}</Words>
    </View>
  );
}

/** A task's bar. `hue` is a six-digit hex colour, and `done` a share from 0 to 1. */
export function Bar(props: { at: At; hue: string; done?: number; title?: string; style?: ViewStyle }) {
  const { at, hue, done = 0, title, style } = props;
  const { color } = useTheme();
  const [, , width, height] = at;
  return (
    <Box at={at} fill={color.raised} radius={6} style={style}>
      <Box at={[0, 0, width, height]} fill={`${hue}2e`} radius={6} style={{ ...styles.bar, borderColor: `${hue}80` }}>
        <Box at={[0, 0, width * done, height]} fill={`${hue}4d`} />
        {title && (
          <Caption x={7} y={height / 2 - 9} width={width - 12}>
            {title}
          </Caption>
        )}
      </Box>
    </Box>
  );
}

export function Stroke({ path, hue, dashed }: { path: string; hue: string; dashed?: boolean }) {
  return (
    <Box at={[0, 0, STAGE.width, STAGE.height]}>
      <Mirror>
        <Svg {...STAGE}>
          <Path
            d={path}
            stroke={hue}
            strokeWidth={1.4}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={dashed ? '1 5' : undefined}
            fill="none"
          />
        </Svg>
      </Mirror>
    </Box>
  );
}

/** The path of a dependency that leaves a bar's end at (x, y) and reaches a later bar's start. */
export const arrowPath = (x: number, y: number, toX: number, toY: number): string =>
  `M${x} ${y}h2q4 0 4 4V${toY - 4}q0 4 4 4H${toX - 1}m-3 -3l3 3l-3 3`;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none', userSelect: 'none' },
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  card: { borderWidth: 1, overflow: 'hidden', boxShadow: SHADOW.floating },
  note: { height: 30, flexDirection: 'row', gap: 6, paddingHorizontal: 14, borderRadius: 15 },
  fromStart: { alignItems: 'flex-start' },
  padded: { paddingHorizontal: 4 },
  bar: { borderWidth: 1, overflow: 'hidden' },
});
