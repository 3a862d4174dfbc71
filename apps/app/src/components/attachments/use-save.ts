import { t } from '@lingui/core/macro';
import { safeTypeOf } from '@team-gantt/core/formats/image-type';
import type { Attachment } from '@team-gantt/core/model/posts';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { awaitAttachment } from '@/data/attachments/read';
import { saveFile } from '@/platform/save-file';
import { describeDownloadFailure } from './wording';

/** Whether saving is a download, and not the share sheet. */
export const DOWNLOADS = Platform.OS === 'web';

/** A share from 0 to 1 while it downloads. */
export type Saving = number | { note: string; failed: boolean } | null;

/** Hands a file to the user, once it can be had. Pressing again meanwhile gives that up. */
export function useSave(projectId: string, { id, name, mime, bytes: size }: Attachment) {
  const [saving, setSaving] = useState<Saving>(null);
  const running = useRef<AbortController>(null);
  function cancel() {
    running.current?.abort();
    running.current = null;
    setSaving(null);
  }
  useEffect(() => cancel, [projectId, id]);

  async function toggle() {
    if (running.current) return cancel();
    const { signal } = (running.current = new AbortController());
    setSaving(0);
    const bytes = await awaitAttachment(projectId, id, {
      signal,
      onProgress: (count) => signal.aborted || setSaving(Math.min(1, count / Math.max(1, size))),
      onDelay: (reason) => setSaving({ note: describeDownloadFailure(reason), failed: false }),
    });
    if (signal.aborted) return;
    cancel();
    if (!bytes) return setSaving({ note: describeDownloadFailure('gone'), failed: true });
    // A browser is never told that a sender's bytes are a page. A phone needs the type, to offer the right apps.
    await saveFile({ name, mime: DOWNLOADS ? safeTypeOf(bytes) : mime }, [bytes]).catch(() =>
      setSaving({ note: t`Could not be saved`, failed: true }),
    );
  }

  const busy = typeof saving === 'number' || saving?.failed === false;
  return { saving, busy, toggle };
}
