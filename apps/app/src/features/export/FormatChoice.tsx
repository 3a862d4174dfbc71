import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Labelled } from '@/ui/Labelled';
import { ICON } from '@/ui/metrics';
import { useRadioGroup } from '@/ui/roving-focus';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import type { ExportFormat } from './format';
import { FORMATS } from './formats';

interface FormatChoiceProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
  disabled: boolean;
}

export function FormatChoice({ value, onChange, disabled }: FormatChoiceProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const radio = useRadioGroup(FORMATS, value, onChange);
  return (
    <Labelled label={t`Format`}>
      <View role="radiogroup" aria-label={t`Format`} style={styles.group}>
        {FORMATS.map((format) => {
          const chosen = format === value;
          return (
            <Touchable
              key={format.name.id}
              {...radio(format)}
              disabled={disabled}
              filled={chosen}
              style={[styles.option, chosen && styles.chosen]}
            >
              <format.icon size={ICON + 2} color={chosen ? color.accent : color.muted} />
              <View style={styles.words}>
                <Text variant="control">{t(format.name)}</Text>
                <Text variant="caption" tone="muted">
                  {t(format.about)}
                </Text>
              </View>
              <View style={styles.mark}>{chosen && <Check size={ICON} color={color.accent} />}</View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ color }) => ({
  group: { gap: 4 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: color.accentTint },
  words: { flex: 1, gap: 2 },
  mark: { width: ICON },
}));
