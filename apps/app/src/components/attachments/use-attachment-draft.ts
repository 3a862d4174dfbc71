import { t } from '@lingui/core/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Attachment } from '@team-gantt/core/model/posts';
import { useRef, useState } from 'react';
import { keepDraft } from '@/data/attachments/draft';
import { cleanName } from '@/data/attachments/prepare';
import { discardAttachments } from '@/data/attachments/send';
import { requirePlan } from '@/data/plan';
import { media } from '@/platform/media';
import type { MediaSource, Picked } from '@/platform/media.types';
import { describeDraftProblem, describeTooMany } from './wording';

export interface AttachmentDraft {
  projectId: string;
  attachments: readonly Attachment[];
  /** How many picked files are not among them yet. Hold Send back until it is 0. */
  preparing: number;
  /** Why the last picked files were not attached. */
  problems: readonly string[];
  cameraDenied: boolean;
  pick(this: void, source: MediaSource): Promise<void>;
  add(this: void, files: Picked[]): Promise<void>;
  remove(this: void, attachment: Attachment): void;
  /** Call it after sending too. */
  dismissProblems(this: void): void;
}

/**
 * The files of a composer's draft. Their bytes are kept here; the list is the caller's to store. `onChange` may be
 * called after the composer has gone, so it must apply the change to the stored draft, and not to a rendered one.
 */
export function useAttachmentDraft(
  projectId: string,
  attachments: readonly Attachment[],
  onChange: (change: (stored: readonly Attachment[]) => Attachment[]) => void,
): AttachmentDraft {
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState<readonly string[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const room = useRef(0);
  room.current = Math.max(0, LIMITS.attachmentsPerPost - attachments.length - preparing);

  const report = (problem: string) => setProblems((others) => [...others, problem]);
  function dismissProblems() {
    setProblems([]);
    setCameraDenied(false);
  }

  async function attach(file: Picked) {
    const kept = await keepDraft(projectId, file);
    if (typeof kept === 'string') report(describeDraftProblem(kept, cleanName(file.name)));
    else onChange((stored) => [...stored, kept]);
    setPreparing((count) => count - 1);
  }

  async function add(files: Picked[]) {
    if (files.length > 0 && (await requirePlan('attachments'))) {
      dismissProblems();
      const taken = files.slice(0, room.current);
      room.current -= taken.length;
      if (taken.length < files.length) report(describeTooMany(files.length - taken.length));
      setPreparing((count) => count + taken.length);
      await Promise.all(taken.map(attach));
    }
    for (const file of files) file.dispose();
  }

  async function pick(source: MediaSource) {
    if (!(await requirePlan('attachments'))) return;
    dismissProblems();
    // To a picker, a limit of 0 is none.
    const picked = await media.pick(source, Math.max(1, room.current)).catch(() => null);
    if (picked === 'denied') setCameraDenied(true);
    else if (picked) await add(picked);
    else report(source === 'camera' ? t`The camera could not be opened.` : t`The files could not be read. Try again.`);
  }

  function remove(attachment: Attachment) {
    onChange((stored) => stored.filter(({ id }) => id !== attachment.id));
    void discardAttachments(projectId, [attachment]);
  }

  return { projectId, attachments, preparing, problems, cameraDenied, pick, add, remove, dismissProblems };
}
