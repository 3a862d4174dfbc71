import { useLingui } from '@lingui/react/macro';
import { readCsv } from '@team-gantt/core/formats/csv';
import type { Table } from '@team-gantt/core/formats/table/table';
import { LIMITS } from '@team-gantt/core/model/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { pickFiles, watchFileDrops, type PickedFile } from '@/platform/files';
import { afterPaint } from '@/ui/after-paint';
import { describeRefusal } from './wording';

// Android's providers each have their own name for CSV.
const TYPES = [
  '.csv',
  '.tsv',
  '.txt',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

const MEGABYTE = 1024 * 1024;

export type PlanFile =
  | { status: 'none' }
  | { status: 'reading'; name: string }
  | { status: 'failed'; message: string }
  | { status: 'read'; name: string; table: Table };

/** The file that the user picked or dropped, read as far as its table. */
export function usePlanFile() {
  const { t, i18n } = useLingui();
  const [file, setFile] = useState<PlanFile>({ status: 'none' });
  const [hovering, setHovering] = useState(false);
  const latest = useRef<PickedFile>(null);

  async function read(picked: PickedFile): Promise<PlanFile> {
    const { name } = picked;
    const failed = (cause: string): PlanFile => ({ status: 'failed', message: t`Could not import ${name}. ${cause}` });
    if (picked.size > LIMITS.importBytes) {
      const size = i18n.number(Math.ceil(picked.size / MEGABYTE));
      const limit = i18n.number(LIMITS.importBytes / MEGABYTE);
      return failed(t`It is ${size} MB, and the limit is ${limit} MB.`);
    }
    setFile({ status: 'reading', name });
    const [text] = await Promise.all([picked.text().catch(() => null), afterPaint()]);
    if (text === null) return failed(t`It could not be opened. It may be a folder, or have been moved.`);
    const { value: table, refusal } = readCsv(text);
    return refusal ? failed(describeRefusal(i18n, refusal)) : { status: 'read', name, table };
  }

  async function open([picked, ...others]: PickedFile[]): Promise<void> {
    if (!picked) return;
    latest.current = picked;
    const result: PlanFile =
      others.length > 0 ? { status: 'failed', message: t`Import one file at a time.` } : await read(picked);
    if (latest.current === picked) setFile(result);
  }

  const choose = () =>
    void pickFiles({ types: TYPES }).then(open, () =>
      setFile({ status: 'failed', message: t`The file could not be fetched. Try again, or choose another.` }),
    );

  const onDrop = useEffectEvent((files: PickedFile[]) => void open(files));
  useEffect(() => watchFileDrops({ onHover: setHovering, onDrop }), []);

  return { file, hovering, choose };
}
