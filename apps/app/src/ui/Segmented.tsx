import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL } from './metrics';
import { useRadioGroup } from './roving-focus';
import { Text } from './Text';
import { makeStyles } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<T>({ label, options, value, onChange, style }: SegmentedProps<T>) {
  const styles = useStyles();
  const radio = useRadioGroup(
    options.map((option) => option.value),
    value,
    onChange,
  );
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable key={option.label} {...radio(option.value)} style={styles.segment}>
          <View style={[styles.face, option.value === value && styles.chosen]}>
            <Text variant="control" tone={option.value === value ? 'text' : 'muted'} numberOfLines={1}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ color, scheme }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: color.hover },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: CONTROL, padding: 3, borderRadius: RADIUS.control },
  face: {
    flexGrow: 1,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  chosen: { backgroundColor: scheme === 'dark' ? color.edge : color.surface, boxShadow: SHADOW.knob },
}));
