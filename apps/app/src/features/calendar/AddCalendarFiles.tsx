import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshCalendars } from '@/data/calendar';
import type { CalendarFiles } from '@/platform/calendar.types';
import { pickFiles, type PickedFile } from '@/platform/files';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { failureText, refusalText, warningTexts } from './wording';

interface Outcome {
  tone: 'info' | 'warning' | 'error';
  message: string;
}

/** The picker's button, with what came of each file below it. */
export function AddCalendarFiles({ files }: { files: CalendarFiles }) {
  const { t } = useLingui();
  const [busy, setBusy] = useState(false);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);

  async function add(file: PickedFile): Promise<Outcome> {
    try {
      const result = await files.add(file);
      if (typeof result === 'string') return { tone: 'error', message: refusalText(file.name, result) };
      await refreshCalendars();
      const { name, replaced, warnings } = result;
      const done = replaced ? t`Updated “${name}”.` : t`Added “${name}”.`;
      return { tone: warnings.length > 0 ? 'warning' : 'info', message: [done, ...warningTexts(warnings)].join(' ') };
    } catch (error) {
      return { tone: 'error', message: failureText(file.name, error) };
    }
  }

  async function pick() {
    const picked = await pickFiles({ types: ['text/calendar', '.ics', '.ical'], multiple: true });
    if (picked.length === 0) return;
    setBusy(true);
    setOutcomes([]);
    for (const file of picked) {
      const outcome = await add(file);
      setOutcomes((earlier) => [...earlier, outcome]);
    }
    setBusy(false);
  }

  return (
    <View style={styles.stack}>
      <Button
        variant="primary"
        icon={Plus}
        label={busy ? t`Reading…` : t`Add .ics file`}
        busy={busy}
        onPress={pick}
        style={styles.button}
      />
      {outcomes.map((outcome, index) => (
        <Banner key={index} inset icon={outcome.tone === 'info' ? CircleCheck : CircleAlert} {...outcome} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 }, button: { alignSelf: 'flex-start' } });
