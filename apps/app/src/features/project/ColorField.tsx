import { useLingui } from '@lingui/react/macro';
import { PROJECT_COLORS, type ProjectColor } from '@team-gantt/core/model/colors';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/ui/Labelled';
import { useRadioGroup } from '@/ui/roving-focus';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function ColorField({ value, onChange }: { value: ProjectColor; onChange: (color: ProjectColor) => void }) {
  const { t } = useLingui();
  const theme = useTheme();
  const radio = useRadioGroup(PROJECT_COLORS, value, onChange);
  const names: Record<ProjectColor, string> = {
    blue: t`Blue`,
    green: t`Green`,
    purple: t`Purple`,
    amber: t`Amber`,
    cyan: t`Cyan`,
    pink: t`Pink`,
    lime: t`Lime`,
    slate: t`Slate`,
  };
  return (
    <Labelled label={t`Color`}>
      <View role="radiogroup" aria-label={t`Color`} style={styles.swatches}>
        {PROJECT_COLORS.map((color) => (
          <Touchable
            key={color}
            {...radio(color)}
            aria-label={names[color]}
            style={[styles.target, color === value && { borderColor: theme.project[color] }]}
          >
            <View style={[styles.swatch, { backgroundColor: theme.project[color] }]}>
              {color === value && <Check size={16} strokeWidth={3} color={theme.color.onAccent} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  swatch: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
