import type { MessageDescriptor } from '@lingui/core';
import type { Project } from '@team-gantt/core/model/records';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { ComponentType } from 'react';
import type { Job } from '@/components/job/job';
import type { Archive } from '@/data/archive';
import type { Icon } from '@/ui/icon';

export interface Exporting {
  project: Project;
  tree: ProjectTree;
  /** For progress and cancelling. Throw a `JobFailure` to say why there is no file. */
  job: Job;
  /** For chats and attachments. The sheet tells the user what it could not fetch. */
  archive: Archive;
  /** The project's name and today's date, without an extension. */
  fileName: string;
}

interface Described {
  name: MessageDescriptor;
  /** What it holds, or what it is for. */
  about: MessageDescriptor;
  icon: Icon;
}

export interface SavedFormat extends Described {
  /** Makes the file and hands it to the user. The plan has been checked. */
  save(exporting: Exporting): Promise<void>;
}

/** It has choices of its own, and a sheet for them. */
interface SheetFormat extends Described {
  sheet: ComponentType<{ project: Project; onClose: () => void }>;
}

export type ExportFormat = SavedFormat | SheetFormat;
