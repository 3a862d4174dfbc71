import { useLingui } from '@lingui/react/macro';
import type { Day } from '@team-gantt/core/model/day';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Project } from '@team-gantt/core/model/records';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { duplicateProject, restarted } from '@team-gantt/core/rules/duplicate';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { useEffect, useState } from 'react';
import { DateField } from '@/components/DateField';
import { describeTypedDay } from '@/components/typed-day-wording';
import { nameOfCopy } from '@/data/duplicate';
import { mutate } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { describeRefusal } from '@/data/refusals';
import { newId, replica, useReplica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { useWorkingCalendar } from '@/data/schedule';
import { today } from '@/data/today';
import { formatDay } from '@/i18n/dates';
import { readTypedDay } from '@/i18n/typed-day';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const dayText = (day: Day) => formatDay(day, 'numeric');

/** Copies the project as it is saved. */
export function DuplicateSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useLingui();
  const calendar = useWorkingCalendar(project);
  const tree = useReplica((state) => state.tree(project.id));
  const span = useReplica(() => tree?.summary);
  const [name, setName] = useState(() => nameOfCopy(project.name, LIMITS.projectName));
  const [typed, setTyped] = useState(() => dayText(calendar.onOrAfter(today())));
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  useEffect(() => {
    if (!tree) void replica.load([project.id]);
  }, [tree, project.id]);

  const startDate = readTypedDay(typed);
  async function duplicate() {
    setTried(true);
    if (!tree || busy || typeof startDate === 'string') return;
    setBusy(true);
    // Lets the spinner show, since a large plan takes a moment.
    await new Promise((resolve) => setTimeout(resolve, 30));
    const start = { name, startDate, sortIndex: projectKeyAt(replica.state) };
    const copy = duplicateProject(project, tree, start, calendar, newId);
    const refused = await mutate('importPlan', copy, t`Project duplicated.`);
    setBusy(false);
    if (refused) return setRefusal(refused.code === 'plan' ? null : refused);
    onClose();
    reveal({ projectId: copy.projectId });
    await showPanel(null);
  }

  function describeSpan(): string | undefined {
    if (!span || typeof startDate === 'string') return undefined;
    const dates = restarted(span.startDate, startDate, calendar)(span);
    const [first, last] = [formatDay(dates.startDate, 'medium'), formatDay(dates.endDate, 'medium')];
    return t`The copy runs from ${first} to ${last}.`;
  }

  function changeDate(text: string) {
    setTyped(text);
    setTried(false);
    setRefusal(null);
  }

  const error = refusal ? describeRefusal(refusal) : undefined;
  const aboutName = refusal?.code === 'invalid' && refusal.field === 'name';
  return (
    <Sheet
      title={t`Duplicate project`}
      onClose={onClose}
      footer={<Button variant="primary" label={t`Duplicate`} busy={busy || !tree} onPress={duplicate} />}
    >
      <Field
        label={t`Name`}
        value={name}
        error={aboutName ? error : undefined}
        onChangeText={(text) => {
          setName(text);
          setRefusal(null);
        }}
      />
      <DateField
        label={t`New start`}
        pickLabel={t`Choose the first day`}
        hint={describeSpan()}
        error={tried && typeof startDate === 'string' ? describeTypedDay(startDate) : undefined}
        value={typed}
        onChangeText={changeDate}
        onBlur={() => setTried(true)}
        onPick={(day) => changeDate(dayText(day))}
      />
      <Text variant="caption" tone="muted">
        {t`Tasks keep their working days and their links, and begin again at 0%. Members, assignees and comments are not copied.`}
      </Text>
      {error && !aboutName && <Banner inset tone="error" message={error} />}
    </Sheet>
  );
}
