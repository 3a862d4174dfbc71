import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { carryOverUnlock } from '@/data/entitlements';
import { useSession } from '@/data/session';
import { uploadLocalProjects, type LocalProject } from '@/data/upload';
import { ProjectNames } from './ProjectNames';
import { Step } from './Step';
import { useAction } from './use-action';

export function UploadForm({ projects, onDone }: { projects: LocalProject[]; onDone: () => void }) {
  const { t } = useLingui();
  const { run, busy, error } = useAction();
  const email = useSession((session) => session?.email ?? '');
  // The list stays as it was asked about while the projects leave it one by one.
  const [asked] = useState(projects);

  async function upload() {
    await carryOverUnlock();
    await uploadLocalProjects();
    onDone();
  }

  return (
    <Step
      message={t`Move them to ${email} to sync and share them. Otherwise they stay on this device and show only while you are signed out; My Page offers the upload later.`}
      error={error}
      actions={[
        { label: t`Upload`, busy: busy !== null, onPress: () => run('upload', upload) },
        { label: t`Keep on this device`, onPress: onDone },
      ]}
    >
      <ProjectNames projects={asked} />
    </Step>
  );
}
