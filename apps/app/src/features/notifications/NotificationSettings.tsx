import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/data/session';
import { formatClock } from '@/i18n/dates';
import { notifications } from '@/platform/notifications';
import type { Channel, NotificationAccess } from '@/platform/notifications.types';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { askForAccess, channelNames, checkAccess, choose, useAccess, useChoices } from './choices';

function KindRow({ kind, subtitle }: { kind: Exclude<Channel, 'share'>; subtitle?: string }) {
  const title = channelNames()[kind];
  const isOn = useChoices((choices) => choices[kind]);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} value={isOn} onChange={(value) => void choose({ [kind]: value })} />}
    />
  );
}

function HourRow() {
  const { t } = useLingui();
  const hours = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: formatClock(hour, 0) }));
  return (
    <ChoiceRow
      title={t`Remind me at`}
      options={hours}
      chosen={useChoices((choices) => choices.reminderHour)}
      onPick={(reminderHour) => choose({ reminderHour })}
    />
  );
}

function Switches() {
  const { t } = useLingui();
  const reminds = useChoices((choices) => choices.reminder);
  const isSignedIn = useSession((session) => session !== null);
  const isPushed = useChoices((choices) => choices.hasPushToken);
  const limit =
    Platform.OS === 'web'
      ? t`This browser notifies you while Team Gantt is open in a tab.`
      : isSignedIn && !isPushed && t`Push is not set up, so news from your team arrives only while the app is open.`;
  return (
    <>
      <ListSection title={t`Reminders`}>
        <KindRow kind="reminder" subtitle={t`Once a day, if any of your tasks ends that day`} />
        {reminds && <HourRow />}
      </ListSection>
      <ListSection title={isSignedIn ? t`From your team` : t`From your team, once you sign in`}>
        <KindRow kind="message" />
        <KindRow kind="comment" subtitle={t`On your tasks and projects, and where you have commented`} />
        <KindRow kind="assignment" />
        <KindRow kind="invite" />
      </ListSection>
      {limit && (
        <Text variant="caption" tone="muted">
          {limit}
        </Text>
      )}
    </>
  );
}

function NoAccess({ access }: { access: Exclude<NotificationAccess, 'granted'> }) {
  const { t } = useLingui();
  const { openSettings } = notifications;
  if (access === 'unasked') {
    return (
      <EmptyState
        icon={Bell}
        title={t`Know when it matters`}
        message={t`Get a reminder on the day a task is due, and hear of messages, comments, assignments and invites.`}
      >
        <Button variant="primary" label={t`Turn on notifications`} onPress={() => void askForAccess()} />
      </EmptyState>
    );
  }
  if (access === 'unsupported') {
    return (
      <EmptyState
        icon={BellOff}
        title={t`This browser cannot notify you`}
        message={t`Use the phone app, or a desktop browser with an https address.`}
      />
    );
  }
  return (
    <EmptyState
      icon={BellOff}
      title={t`Notifications are blocked`}
      message={
        openSettings
          ? t`Allow notifications for Team Gantt in Settings.`
          : t`Allow notifications in this site’s settings, beside the address bar.`
      }
    >
      {openSettings ? (
        <Button variant="primary" label={t`Open Settings`} onPress={() => void openSettings()} />
      ) : (
        <Button label={t`Check again`} onPress={() => void checkAccess()} />
      )}
    </EmptyState>
  );
}

export function NotificationSettings({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const access = useAccess();
  useEffect(() => void checkAccess(), []);
  return (
    <Sheet title={t`Notifications`} onClose={onClose}>
      {access === 'granted' ? <Switches /> : access && <NoAccess access={access} />}
    </Sheet>
  );
}
