import { useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { Path, Rect, Svg } from '@/ui/svg';

export interface QrProps {
  text: string;
  label: string;
  width: number;
}

/** Black on white in either theme, with the standard's margin of four modules, since some scanners need both. */
export default function QrDrawing({ text, label, width }: QrProps) {
  const { size, path } = useMemo(() => {
    // A screen does not get scratched, so a long text gains more from larger modules than from redundancy.
    const code = encode(text, { ecc: text.length > 200 ? 'L' : 'M', border: 4 });
    const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { size: code.size, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="#ffffff" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
