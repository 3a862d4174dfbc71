import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { setCalendarPrefs, useCalendarPrefs, type CalendarInfo } from '@/data/calendar';
import { formatDate } from '@/i18n/dates';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Switch } from '@/ui/Switch';

export function CalendarRow({ calendar, onRemove }: { calendar: CalendarInfo; onRemove?: () => void }) {
  const { t } = useLingui();
  const hiddenIds = useCalendarPrefs((prefs) => prefs.hiddenIds);
  const { id, origin, color, addedAt } = calendar;
  const name = calendar.name || t`No title`;
  const date = addedAt && formatDate(addedAt);
  const show = (shown: boolean) =>
    void setCalendarPrefs({ hiddenIds: shown ? hiddenIds.filter((hidden) => hidden !== id) : [...hiddenIds, id] });
  return (
    <ListRow
      title={name}
      subtitle={date ? t`${origin}, added ${date}` : origin || undefined}
      icon={color ? undefined : CalendarDays}
      leading={<View style={[styles.dot, { backgroundColor: color }]} />}
      trailing={
        <View style={styles.controls}>
          {onRemove && <IconButton icon={Trash} label={t`Remove ${name}`} onPress={onRemove} />}
          <Switch label={t`Show ${name}`} value={!hiddenIds.includes(id)} onChange={show} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, marginHorizontal: 5, borderRadius: 6 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
