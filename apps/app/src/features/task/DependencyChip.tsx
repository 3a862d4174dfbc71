import { useLingui } from '@lingui/react/macro';
import type { LinkFields } from '@team-gantt/core/model/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { webProps } from '@/ui/keys';
import { CONTROL, ICON } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { describeLink } from './link-wording';
import { LinkEditor } from './LinkEditor';

interface DependencyChipProps {
  title: string;
  link: LinkFields;
  /** The form's dates come too early for it. */
  broken: boolean;
  readOnly: boolean;
  onChange: (fields: LinkFields) => void;
  onRemove: () => void;
}

export function DependencyChip({ title, link, broken, readOnly, onChange, onRemove }: DependencyChipProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const anchor = useRef<View>(null);
  const [editing, setEditing] = useState(false);
  const detail = describeLink(link);
  const label = [t`Link from ${title}`, detail, broken && t`This task comes too early`].filter(Boolean).join(', ');
  const words = (
    <>
      {broken && <TriangleAlert size={ICON - 2} color={color.late} />}
      <Text variant="control" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {detail !== '' && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </>
  );
  if (readOnly) {
    return (
      <View accessible role="group" aria-label={label} style={[styles.chip, styles.face, styles.fixed]}>
        {words}
      </View>
    );
  }
  return (
    <View style={styles.chip}>
      <Touchable
        ref={anchor}
        aria-label={label}
        aria-expanded={editing}
        {...webProps({ 'aria-haspopup': 'dialog' })}
        onPress={() => setEditing(true)}
        style={styles.face}
      >
        {words}
        <ChevronDown size={ICON - 2} color={color.muted} />
      </Touchable>
      <IconButton small icon={X} label={t`Remove ${title}`} onPress={onRemove} />
      {editing && <LinkEditor {...{ title, anchor, link, onChange }} onClose={() => setEditing(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  chip: { maxWidth: '100%', flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: color.hover },
  face: {
    minHeight: CONTROL,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 12,
    paddingEnd: 4,
    borderRadius: RADIUS.control,
  },
  fixed: { paddingEnd: 12 },
  title: { flexShrink: 1 },
}));
