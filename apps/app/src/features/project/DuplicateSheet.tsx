import { useLingui } from '@lingui/react/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Project } from '@team-gantt/core/model/records';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { duplicateProject, restarted } from '@team-gantt/core/rules/duplicate';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { useState } from 'react';
import { DateField } from '@/components/DateField';
import { useTypedDay } from '@/components/use-typed-day';
import { nameOfCopy } from '@/data/duplicate';
import { useLoadedTree } from '@/data/loaded-tree';
import { mutate } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { describeRefusal } from '@/data/refusals';
import { newId, replica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { useWorkingCalendar } from '@/data/schedule';
import { today } from '@/data/today';
import { formatDay } from '@/i18n/dates';
import { afterPaint } from '@/ui/after-paint';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** Copies the project as it is saved. */
export function DuplicateSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useLingui();
  const calendar = useWorkingCalendar(project);
  const tree = useLoadedTree(project.id);
  const [name, setName] = useState(() => nameOfCopy(project.name, LIMITS.projectName));
  const { day: startDate, field } = useTypedDay(calendar.onOrAfter(today()));
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function duplicate() {
    field.onBlur();
    if (!tree || startDate === null) return;
    setBusy(true);
    await afterPaint();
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
    const span = tree?.summary;
    if (!span || startDate === null) return undefined;
    const dates = restarted(span.startDate, startDate, calendar)(span);
    const [first, last] = [formatDay(dates.startDate, 'medium'), formatDay(dates.endDate, 'medium')];
    return t`The copy runs from ${first} to ${last}.`;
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
      <DateField {...field} label={t`New start`} pickLabel={t`Choose the first day`} hint={describeSpan()} />
      <Text variant="caption" tone="muted">
        {t`Tasks keep their working days and their links, and begin again at 0%. Members, assignees and comments are not copied.`}
      </Text>
      {error && !aboutName && <Banner inset tone="error" message={error} />}
    </Sheet>
  );
}
