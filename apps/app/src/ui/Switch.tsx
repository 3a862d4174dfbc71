import { Platform, Switch as NativeSwitch, View } from 'react-native';
import { useEcho } from './echo';
import { CONTROL } from './metrics';
import { makeStyles, useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
  /** For screen readers: put the visible words beside it, as a `ListRow` does. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch(props: SwitchProps) {
  const { label, value, onChange, disabled } = props;
  const [shown, echo] = useEcho(value, props);
  const styles = useStyles();
  const { color } = useTheme();
  if (Platform.OS !== 'web') {
    return (
      <NativeSwitch
        aria-label={label}
        value={shown}
        onValueChange={(next) => {
          echo(next);
          onChange(next);
        }}
        disabled={disabled}
        trackColor={{ true: color.accent, false: color.arrow }}
        thumbColor={color.onInverse}
      />
    );
  }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      filled
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  target: { width: 44, height: CONTROL, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  track: { width: 40, padding: 2, borderRadius: RADIUS.round, backgroundColor: color.arrow },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: color.onInverse, boxShadow: SHADOW.knob },
}));
