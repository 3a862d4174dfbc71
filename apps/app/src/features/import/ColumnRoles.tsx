import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sampleOf, type Mapping } from '@team-gantt/core/formats/table/columns';
import { ROLES, type Role } from '@team-gantt/core/formats/table/header-words';
import type { Table } from '@team-gantt/core/formats/table/table';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { webProps } from '@/ui/keys';
import { CONTROL, ICON } from '@/ui/metrics';
import type { Option } from '@/ui/options';
import { Picker } from '@/ui/Picker';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { Section } from './Section';

/** Of the columns that are left out. Jira exports some ninety. */
const OTHERS_AT_FIRST = 3;
const OTHERS_PER_PRESS = 100;

function useRoleOptions(): Option<Role | null>[] {
  const { t } = useLingui();
  const names: Record<Role, string> = {
    title: t`Title`,
    start: t`Start date`,
    end: t`End date`,
    duration: t`Duration`,
    progress: t`Progress`,
    status: t`Status`,
    id: t`ID`,
    parent: t`Parent task`,
    outline: t`Outline number`,
    level: t`Outline level`,
    dependsOn: t`Depends on`,
    milestone: t`Milestone`,
    assignee: t`Assignee`,
    email: t`Assignee’s email`,
    notes: t`Notes`,
  };
  return [{ value: null, label: t`Leave out` }, ...ROLES.map((role) => ({ value: role, label: names[role] }))];
}

interface ColumnRowProps {
  header: string;
  sample: string | undefined;
  role: Role | null;
  onChange: (role: Role | null) => void;
}

function ColumnRow({ header, sample, role, onChange }: ColumnRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const options = useRoleOptions();
  const text = options.find(({ value }) => value === role)?.label;
  return (
    <>
      <Touchable
        ref={anchor}
        role="combobox"
        aria-label={header}
        aria-expanded={open}
        accessibilityValue={{ text }}
        {...webProps({ 'aria-haspopup': 'dialog' })}
        onPress={() => setOpen(true)}
        keys={{ ArrowDown: () => setOpen(true) }}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {header}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {sample?.slice(0, 80) ?? t({ message: 'Empty', comment: 'A column without values' })}
          </Text>
        </View>
        <Text variant="label" tone={role ? 'accent' : 'muted'} style={styles.role}>
          {text}
        </Text>
        <ChevronDown size={ICON} color={color.muted} />
      </Touchable>
      {open && (
        <Picker {...{ anchor, options }} label={header} value={role} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

interface ColumnRolesProps {
  table: Table;
  mapping: Mapping;
  onAssign: (column: number, role: Role | null) => void;
}

export function ColumnRoles({ table, mapping, onAssign }: ColumnRolesProps) {
  const { t } = useLingui();
  const styles = useStyles();
  // The order is settled once, so that a row does not jump when its role changes.
  const [firstRoles] = useState(mapping.roles);
  const columns = useMemo(() => {
    const all = table.headers.map((header, index) => ({ index, header, sample: sampleOf(table, index)[0] }));
    const rank = ({ index, sample }: (typeof all)[number]) => (firstRoles[index] ? 0 : sample ? 1 : 2);
    return all.filter(({ header, sample }) => header || sample).sort((a, b) => rank(a) - rank(b));
  }, [table, firstRoles]);
  const [shown, setShown] = useState(firstRoles.filter(Boolean).length + OTHERS_AT_FIRST);
  const hidden = columns.length - shown;

  return (
    <Section title={t`Columns`} note={t`Read as`}>
      {columns.slice(0, shown).map(({ index, header, sample }) => {
        const number = index + 1;
        return (
          <ColumnRow
            key={index}
            header={header.slice(0, 80) || t`Column ${number}`}
            sample={sample}
            role={mapping.roles[index] ?? null}
            onChange={(role) => onAssign(index, role)}
          />
        );
      })}
      {hidden > 0 && (
        <Button
          variant="plain"
          label={plural(hidden, { one: '# more column is left out', other: '# more columns are left out' })}
          onPress={() => setShown(shown + OTHERS_PER_PRESS)}
          style={styles.more}
        />
      )}
    </Section>
  );
}

const useStyles = makeStyles(() => ({
  row: {
    minHeight: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, paddingEnd: 8 },
  role: { maxWidth: '50%' },
  more: { alignSelf: 'flex-start', marginStart: -8 },
}));
