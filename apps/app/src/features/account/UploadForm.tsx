import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { carryOverUnlock } from '@/data/entitlements';
import { uploadLocalProjects, type LocalProject } from '@/data/upload';
import { useAction } from '@/ui/use-action';
import { ProjectNames } from './ProjectNames';
import { Step } from './Step';
import { describeError } from './wording';

export function UploadForm({ projects, onDone }: { projects: LocalProject[]; onDone: () => void }) {
  const { t } = useLingui();
  const { run, busy, error } = useAction(describeError);
  // The list stays as it was asked about while the projects leave it one by one.
  const [asked] = useState(projects);

  async function upload() {
    await carryOverUnlock();
    await uploadLocalProjects();
    onDone();
  }

  return (
    <Step
      message={t`Move them to your account to sync and share them. If you keep them on this device, they show only while you are signed out. You can upload them later from My Page.`}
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
