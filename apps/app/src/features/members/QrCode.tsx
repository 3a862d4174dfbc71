import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in either theme, with the standard's margin of four modules, since some scanners need both. */
export function QrCode({ text, label, width }: { text: string; label: string; width: number }) {
  const { size, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: 4 });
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
