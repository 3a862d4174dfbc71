import { useLingui } from '@lingui/react/macro';
import { toIso } from '@team-gantt/core/model/day';
import type { Project } from '@team-gantt/core/model/records';
import FileOutput from 'lucide-react-native/icons/file-output';
import { Suspense, useState } from 'react';
import type { Job } from '@/components/job/job';
import { JobSheet } from '@/components/job/JobSheet';
import { useJob } from '@/components/job/use-job';
import { describeGaps } from '@/components/job/wording';
import { projectOption } from '@/components/project-option';
import { Archive, loadProjects, type Gaps } from '@/data/archive';
import { replica, useReplica } from '@/data/replica';
import { today } from '@/data/today';
import { EmptyState } from '@/ui/EmptyState';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import type { SavedFormat } from './format';
import { FormatChoice } from './FormatChoice';
import { FORMATS } from './formats';

async function exportProject(project: Project, format: SavedFormat, job: Job): Promise<Gaps> {
  await loadProjects([project.id]);
  job.check();
  const archive = new Archive(job.signal);
  const tree = replica.state.tree(project.id);
  if (tree) await format.save({ project, tree, job, archive, fileName: `${project.name} ${toIso(today())}` });
  return archive.gaps;
}

export default function ExportSheet({ firstId, onClose }: { firstId?: string; onClose: () => void }) {
  const { t } = useLingui();
  const projects = useReplica((state) => state.projects());
  const [projectId, setProjectId] = useState(firstId);
  const [format, setFormat] = useState(FORMATS[0]);
  const [warning, setWarning] = useState('');
  const [handedOver, setHandedOver] = useState(false);
  const job = useJob('export');
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  if (!project) {
    return (
      <Sheet title={t`Export`} onClose={onClose}>
        <EmptyState
          icon={FileOutput}
          title={t`Nothing to export yet`}
          message={t`Create a project in the Planner first.`}
        />
      </Sheet>
    );
  }

  if (handedOver && 'sheet' in format) {
    return (
      <Suspense>
        <format.sheet project={project} onClose={onClose} />
      </Suspense>
    );
  }

  function finish(gaps: Gaps) {
    const lacking = describeGaps(gaps);
    if (lacking) setWarning(t`The file is not complete. ${lacking}`);
    else onClose();
  }
  const start = () => {
    setWarning('');
    if ('sheet' in format) setHandedOver(true);
    else void job.run((running) => exportProject(project, format, running), finish);
  };
  const busy = job.progress !== null;
  return (
    <JobSheet
      title={t`Export`}
      job={job}
      action={{ label: 'sheet' in format ? t`Next` : t`Export`, onPress: start }}
      warning={warning}
      onClose={onClose}
    >
      <Select
        label={t`Project`}
        options={projects.map(projectOption)}
        value={project.id}
        onChange={setProjectId}
        disabled={busy}
      />
      <FormatChoice value={format} onChange={setFormat} disabled={busy} />
    </JobSheet>
  );
}
