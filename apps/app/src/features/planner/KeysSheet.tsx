import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { COMMAND_GROUPS, COMMANDS, type CommandName } from './input/commands';
import { keyCaps } from './input/keys';

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const titles = {
    rows: t`Rows`,
    tasks: t`Tasks`,
    several: t`Several tasks`,
    find: t`Find`,
    schedule: t`Dates and order`,
    view: t({ message: 'View', context: 'heading of the shortcuts that change the view' }),
  };
  return (
    <Sheet wide title={t`Keyboard shortcuts`} onClose={onClose}>
      {/* Without a stop for the focus, the keys could not scroll it. */}
      <View tabIndex={0} style={styles.groups}>
        {Object.entries(COMMAND_GROUPS).map(([group, commands]) => (
          <View key={group} style={styles.group}>
            <Text role="heading" aria-level={3} variant="strong" style={styles.title}>
              {titles[group as keyof typeof COMMAND_GROUPS]}
            </Text>
            {(Object.keys(commands) as CommandName[]).map((name) => (
              <View key={name} style={styles.line}>
                <Text style={styles.label}>{t(COMMANDS[name].label)}</Text>
                {keyCaps(name).map((cap) => (
                  <Text key={cap} variant="caption" style={styles.cap}>
                    {cap}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 40, rowGap: 20 },
  group: { flexGrow: 1, flexBasis: 280 },
  title: { paddingBottom: 4 },
  line: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  cap: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    textAlign: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: color.chip,
  },
}));
