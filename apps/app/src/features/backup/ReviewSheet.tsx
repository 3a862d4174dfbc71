import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { JobSheet } from '@/components/job/JobSheet';
import { useJob } from '@/components/job/use-job';
import { ProjectDot } from '@/components/ProjectDot';
import { notify } from '@/data/notices';
import { useOpenAccount } from '@/data/replica';
import { formatDate, formatTime } from '@/i18n/dates';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { ICON } from '@/ui/metrics';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { restore } from './restore';
import { bringsSomething, type Finding, type Review } from './review';
import { describeFinding } from './wording';

/** Shows what a backup will bring, project by project, and restores those that the user leaves on. */
export function ReviewSheet({ review, onClose }: { review: Review; onClose: () => void }) {
  const { t } = useLingui();
  const { color } = useTheme();
  const { backup, findings, online } = review;
  const signedIn = Boolean(useOpenAccount());
  const offered = findings.filter(bringsSomething);
  const [chosen, setChosen] = useState(() => offered.filter(({ standing }) => standing !== 'others'));
  const [warning, setWarning] = useState('');
  const job = useJob('backup');

  const choose = (finding: Finding, on: boolean) =>
    setChosen(offered.filter((each) => (each === finding ? on : chosen.includes(each))));
  function finish(isWhole: boolean) {
    if (!isWhole)
      return setWarning(t`The plans are back, but the chats need the server. Restore again when you are online.`);
    onClose();
    notify({ text: plural(chosen.length, { one: '# project restored.', other: '# projects restored.' }) });
  }
  const start = () => void job.run((running) => restore(backup, chosen, online, running), finish);

  const { createdAt, email } = backup.maker;
  const [day, time] = [formatDate(createdAt), formatTime(createdAt)];
  const lacksChats = !online && backup.plans.some(({ chats }) => chats.length > 0);
  const action =
    offered.length === 0
      ? { label: t`Done`, onPress: onClose }
      : { label: t`Restore`, onPress: start, disabled: chosen.length === 0 };
  return (
    <JobSheet title={t`Restore a backup`} job={job} action={action} warning={warning} onClose={onClose}>
      <Text tone="muted">{email ? t`Made by ${email} on ${day} at ${time}.` : t`Made on ${day} at ${time}.`}</Text>
      {lacksChats && (
        <Banner
          inset
          tone="warning"
          message={
            signedIn
              ? t`The server cannot be reached, so chats are left out. Restore again when you are online.`
              : t`Chats need an account, so they are left out. Sign in and restore again to get them.`
          }
        />
      )}
      <View>
        {findings.map((finding) => {
          const { id, fields } = finding.plan;
          const control = offered.includes(finding) ? (
            <Switch
              label={fields.name}
              value={chosen.includes(finding)}
              onChange={(on) => choose(finding, on)}
              disabled={job.progress !== null}
            />
          ) : (
            !finding.refusal && <Check size={ICON} color={color.muted} />
          );
          return (
            <ListRow
              key={id}
              leading={<ProjectDot color={fields.color} />}
              title={fields.name}
              subtitle={describeFinding(finding)}
              trailing={control}
            />
          );
        })}
      </View>
      {offered.length > 0 && (
        <Text variant="caption" tone="muted">
          {t`Newer work stays as it is, and nobody is invited or notified. Other people’s comments return as marked copies, and messages as copies that only you can see.`}
        </Text>
      )}
    </JobSheet>
  );
}
