import type { Project } from '@team-gantt/core/model/records';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export interface Person {
  id: string;
  name: string;
  email: string;
}

/** The project's present members, but for some. */
export const peopleIn = ({ members }: Project, except: readonly string[]): Person[] =>
  members.flatMap(({ userId: id, name, email, status }) =>
    id && status === 'accepted' && !except.includes(id) ? { id, name, email } : [],
  );

interface PeoplePickerProps {
  label: string;
  people: readonly Person[];
  picked: readonly string[];
  onChange: (picked: string[]) => void;
}

export function PeoplePicker({ label, people, picked, onChange }: PeoplePickerProps) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {people.map(({ id, name, email }) => {
        const checked = picked.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={checked}
            aria-label={`${name}, ${email}`}
            onPress={() => onChange(checked ? picked.filter((each) => each !== id) : [...picked, id])}
            style={styles.row}
          >
            <Avatar name={name} size={32} />
            <View style={styles.words}>
              <Text numberOfLines={1}>{name}</Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {email}
              </Text>
            </View>
            <View style={[styles.box, checked && styles.checked]}>
              {checked && <Check size={14} strokeWidth={3} color={color.onAccent} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: color.arrow,
    borderRadius: RADIUS.round,
  },
  checked: { borderColor: color.accent, backgroundColor: color.accent },
}));
