import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import IndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';
import { ArrowBack } from '@/ui/arrows';
import { Button } from '@/ui/Button';
import type { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/IconButton';
import { mirrored } from '@/ui/Mirror';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { useChart, type Chart } from '../chart';
import { areDone } from '../edits';
import { runCommand, type CommandName } from '../input/commands';
import { keyHint } from '../input/keys';
import { applies } from '../menu-items';
import { RowMenu } from '../RowMenu';
import { useBackButton } from '../use-back-button';
import { countOf, targetsOf } from './picking';

const ArrowForward = mirrored(ArrowRight);
const Indent = mirrored(IndentIncrease);
const Outdent = mirrored(IndentDecrease);

/** Takes the toolbar's place while tasks are picked. `assignRef` is for the list of people to open under. */
export function SelectionBar({ chart, assignRef }: { chart: Chart; assignRef: RefObject<View | null> }) {
  const { t } = useLingui();
  const styles = useStyles();
  const layout = useLayout();
  const moreRef = useRef<View>(null);
  const [menuOpen, setMenuOpen] = useState(false);
  const targets = useChart(chart, () => chart.state.picked && targetsOf(chart)) ?? [];
  const count = countOf(targets);

  function action(name: CommandName, icon: Icon, label: string) {
    const props = {
      icon,
      label,
      ref: name === 'assign' ? assignRef : undefined,
      disabled: !applies(chart, name),
      onPress() {
        // The keys go on working, also if this button is about to go.
        chart.focus?.();
        runCommand(chart, name);
      },
    };
    const danger = name === 'remove';
    if (layout === 'desktop') return <Button {...props} variant={danger ? 'danger' : 'quiet'} />;
    return <IconButton {...props} hint={keyHint(name)} tone={danger ? 'late' : 'muted'} />;
  }

  const leave = useCallback(() => {
    chart.set({ picked: null });
    chart.focus?.();
  }, [chart]);
  useBackButton(leave);

  const shared = chart.scene.sections.some(({ project }) => project.members.length > 1);
  return (
    <View role="toolbar" aria-label={t`Selected tasks`} style={[styles.bar, layout !== 'phone' && styles.wide]}>
      <IconButton icon={X} label={t`Stop selecting`} hint={keyHint('escape')} onPress={leave} />
      <Text
        role="status"
        aria-live="polite"
        variant="strong"
        numberOfLines={1}
        style={[styles.count, layout !== 'desktop' && styles.grow]}
      >
        {count === 0 ? t`Select tasks` : plural(count, { one: '# selected', other: '# selected' })}
      </Text>
      {action(
        'done',
        CircleCheck,
        count > 0 && areDone(targets) ? t`Reopen` : t({ message: 'Complete', comment: 'Button: mark as done' }),
      )}
      {shared && action('assign', UserRound, t`Assign`)}
      {layout !== 'phone' && (
        <>
          {action('earlier', ArrowBack, t`A day earlier`)}
          {action('later', ArrowForward, t`A day later`)}
          {action('outdent', Outdent, t`Outdent`)}
          {action('indent', Indent, t`Indent`)}
        </>
      )}
      {action('remove', Trash, t`Delete`)}
      <IconButton
        ref={moreRef}
        icon={Ellipsis}
        label={t`More`}
        aria-expanded={menuOpen}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && <RowMenu chart={chart} anchor={moreRef} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    backgroundColor: color.accentTint,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  wide: { gap: 4 },
  count: { minWidth: 120, paddingHorizontal: 4 },
  grow: { flex: 1, minWidth: 0 },
}));
