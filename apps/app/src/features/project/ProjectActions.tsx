import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { setArchived } from '@/data/archived-projects';
import { showPanel, usePanel } from '@/data/panel';
import { ListRow } from '@/ui/ListRow';
import { DuplicateSheet } from './DuplicateSheet';

/** The form closes first, which asks about any unsaved changes. */
async function toggleArchived(project: Project): Promise<void> {
  await showPanel(null);
  if (!usePanel.getState()) await setArchived(project, !project.archived);
}

/** Any member may make a copy of their own. Only the owner archives. */
export function ProjectActions({ project, owned }: { project: Project; owned: boolean }) {
  const { t } = useLingui();
  const [duplicating, setDuplicating] = useState(false);
  return (
    <>
      <ListRow icon={Copy} title={t`Duplicate`} onPress={() => setDuplicating(true)} />
      {owned && (
        <ListRow
          icon={project.archived ? ArchiveRestore : Archive}
          title={project.archived ? t`Bring back` : t`Archive`}
          subtitle={project.archived ? t`This project is archived.` : t`Hides it from every member’s Planner.`}
          onPress={() => toggleArchived(project)}
        />
      )}
      {duplicating && <DuplicateSheet project={project} onClose={() => setDuplicating(false)} />}
    </>
  );
}
