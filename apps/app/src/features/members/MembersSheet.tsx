import { useLingui } from '@lingui/react/macro';
import { isLive, type Project } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeaveProjectDialog } from '@/components/LeaveProjectDialog';
import { ProjectDot } from '@/components/ProjectDot';
import { showMembers } from '@/data/members';
import { useReplica } from '@/data/replica';
import { useSession, type Session } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { useSync } from '@/data/sync';
import { Exit } from '@/ui/arrows';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { InviteByEmail } from './InviteByEmail';
import { InviteLinks } from './InviteLinks';
import { MemberList } from './MemberList';
import { MembersCanEdit } from './MembersCanEdit';

const close = () => showMembers(null);

function Members({ project, session }: { project: Project; session: Session }) {
  const { t } = useLingui();
  const online = useSync((sync) => sync.online);
  const [leaving, setLeaving] = useState(false);
  const manages = isOwner(project, session.userId);

  const heading = (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>{t`Members`}</Text>
      <ProjectDot color={project.color} />
      <Text tone="muted" numberOfLines={1} style={styles.name}>
        {project.name}
      </Text>
    </View>
  );
  const leave = (
    <Button variant="danger" icon={Exit} label={t`Leave`} onPress={() => setLeaving(true)} style={styles.leave} />
  );
  const signIn = { label: t`Sign in`, onPress: () => void requireSignIn() };
  return (
    <Sheet title={t`Members`} heading={heading} footer={!manages && leave} onClose={close}>
      {session.expired && (
        <Banner inset tone="warning" message={t`Sign in again to change who is in this project.`} action={signIn} />
      )}
      {!session.expired && !online && (
        <Banner
          inset
          tone="warning"
          icon={CloudOff}
          message={t`You are offline. Changing who is in a project needs a connection.`}
        />
      )}
      <View style={styles.sections}>
        {manages && <InviteByEmail projectId={project.id} />}
        <MemberList project={project} session={session} />
        {manages && <InviteLinks project={project} />}
        <MembersCanEdit project={project} manages={manages} />
      </View>
      {leaving && <LeaveProjectDialog project={project} onCancel={() => setLeaving(false)} />}
    </Sheet>
  );
}

export default function MembersSheet({ projectId }: { projectId: string }) {
  const session = useSession();
  const project = useReplica((state) => state.project(projectId));
  const gone = !session || !isLive(project);
  useEffect(() => {
    if (gone) close();
  }, [gone]);
  return !gone && <Members key={projectId} project={project} session={session} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { marginEnd: 4 },
  name: { flexShrink: 1 },
  sections: { gap: 24 },
  leave: { marginStart: -8, marginEnd: 'auto' },
});
