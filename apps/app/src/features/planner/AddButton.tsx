import { useLingui } from '@lingui/react/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { showPanel } from '@/data/panel';
import { takesNewTasks, useReplica } from '@/data/replica';
import { Button } from '@/ui/Button';
import { MenuTrigger } from '@/ui/Menu';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS, SHADOW } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import type { Chart } from './chart';
import { keyHint } from './input/keys';
import { newProject, newTask } from './new-items';

/** In the toolbar, or `floating` over the chart on phones. */
export function AddButton({ chart, floating }: { chart: Chart; floating?: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const nowhere = useReplica((state) => !state.projects().some(takesNewTasks));
  const items = [
    {
      label: t`New task`,
      icon: ListPlus,
      hint: keyHint('newTask'),
      disabled: nowhere,
      onSelect: () => void newTask(chart),
    },
    { label: t`New project`, icon: FolderPlus, onSelect: () => void newProject() },
    { label: t`Import a plan`, icon: FileUp, startsGroup: true, onSelect: () => void showPanel({ kind: 'import' }) },
  ];
  return (
    <MenuTrigger label={t`Add`} items={items}>
      {(props) =>
        floating ? (
          <Touchable {...props} filled aria-label={t`Add`} style={styles.floating}>
            <Plus size={26} color={color.onAccent} />
          </Touchable>
        ) : (
          <Button {...props} variant="primary" icon={Plus} label={t`Add`} style={styles.inToolbar} />
        )
      }
    </MenuTrigger>
  );
}

const useStyles = makeStyles(({ color }) => ({
  inToolbar: { marginStart: 12 },
  floating: {
    position: 'absolute',
    end: 16,
    bottom: 16,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: color.accent,
    boxShadow: SHADOW.floating,
    outlineOffset: 2,
  },
}));
