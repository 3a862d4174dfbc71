import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { showPanel, usePanel } from '@/data/panel';
import { watchFileDrops } from '@/platform/files';
import { watchPastes } from '@/platform/pasting';
import { EmptyState } from '@/ui/EmptyState';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useOffered, type Offer } from './offered';

/** Cells in more than one row and column. Other text is likelier pasted by mistake. */
const isFromSpreadsheet = (text: string) => text.includes('\t') && text.trim().includes('\n');

function offer(offered: Offer): void {
  useOffered.setState(offered, true);
  void showPanel({ kind: 'import' });
}

/** Opens the import for a file dropped on the Planner or rows pasted into it. An open panel takes those itself. */
export function PlannerDrop() {
  const { t } = useLingui();
  const styles = useStyles();
  const free = usePanel((panel) => panel === null);
  const [hovering, setHovering] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!free) return undefined;
      const stopDrops = watchFileDrops({ onHover: setHovering, onDrop: (files) => offer({ files }) });
      const stopPastes = watchPastes((pasted) => isFromSpreadsheet(pasted) && offer({ pasted }));
      return () => {
        stopDrops();
        stopPastes();
        setHovering(false);
      };
    }, [free]),
  );

  if (!hovering) return null;
  return (
    <View style={styles.target}>
      <EmptyState icon={FileSpreadsheet} title={t`Drop to import`} message={t`You see a preview first.`} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  target: {
    position: 'absolute',
    inset: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: color.accent,
    backgroundColor: color.surface,
    opacity: 0.98,
    pointerEvents: 'none',
  },
}));
