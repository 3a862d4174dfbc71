import { View } from 'react-native';
import { Circle, Svg } from '@/ui/svg';

const SIZE = 24;
const RADIUS = 10;
const LENGTH = 2 * Math.PI * RADIUS;

/** `share` runs from 0 to 1. */
export function ProgressRing({ share, color, label }: { share: number; color: string; label: string }) {
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', stroke: color, strokeWidth: 2.5 };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={{ transform: [{ rotate: '-90deg' }] }}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...ring} opacity={0.25} />
        <Circle {...ring} strokeLinecap="round" strokeDasharray={`${share * LENGTH} ${LENGTH}`} />
      </Svg>
    </View>
  );
}
