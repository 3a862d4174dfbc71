import { useLingui } from '@lingui/react/macro';
import { openInput, type Input, type OpenOptions, type Source } from '@team-gantt/core/formats/open-file';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Job, JobFailure, type Progress } from '@/components/job/job';
import { pickFiles, watchFileDrops } from '@/platform/files';
import { readClipboard, watchPastes } from '@/platform/pasting';
import { inputOf, warmUp } from './input';
import { useOffered, type Offer } from './offered';
import { runSteps } from './run-steps';
import { describeRefusal } from './wording/describe';

/** Phones filter by MIME type, and have none for .gan, so they offer every file. */
const TYPES = ['.csv', '.tsv', '.tab', '.txt', '.xlsx', '.xlsm', '.xml', '.mspdi', '.gan'];
/** These can be picked too, so that the refusal can say what to do. */
const REFUSED_TYPES = ['.xls', '.xlsb', '.ods', '.mpp'];

export interface OpenedFile {
  /** Null for pasted rows. */
  name: string | null;
  source: Source;
  /** Reads it again in another way. */
  reopen: (options: OpenOptions) => void;
}

export type PlanFile =
  | { status: 'none' }
  | { status: 'reading'; progress: Progress }
  | { status: 'failed'; message: string; reopen?: OpenedFile['reopen'] }
  | ({ status: 'read' } & OpenedFile);

/** The file that the user picked or dropped, or the rows that they pasted, read as far as its table or plan. */
export function usePlanFile() {
  const { t, i18n } = useLingui();
  const [file, setFile] = useState<PlanFile>({ status: 'none' });
  const [hovering, setHovering] = useState(false);
  const running = useRef<AbortController>(null);

  async function read(name: string | null, input: Promise<Input>, options: OpenOptions = {}): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const job = new Job(signal, (progress) => setFile({ status: 'reading', progress }));
    const label = name === null ? t`Reading the rows…` : t`Reading ${name}…`;
    const reopen = (chosen: OpenOptions) => void read(name, input, chosen);
    const failed = (cause: string) => ({
      status: 'failed' as const,
      message: name === null ? cause : t`Could not import ${name}. ${cause}`,
    });
    try {
      job.report(label);
      const { value: source, refusal } = await runSteps(job, label, openInput(await input, options));
      if (source) return setFile({ status: 'read', name, source, reopen });
      const failure = failed(describeRefusal(i18n, refusal));
      // After a poor choice of encoding, the user can make another.
      setFile(options.encoding || refusal.code === 'bad_encoding' ? { ...failure, reopen } : failure);
    } catch (error) {
      if (signal.aborted) return;
      setFile(failed(error instanceof JobFailure ? error.message : t`It could not be read.`));
      if (!(error instanceof JobFailure)) throw error;
    }
  }

  function open(offer: Offer): void {
    if ('files' in offer && offer.files.length === 0) return;
    void read('files' in offer && offer.files.length === 1 ? offer.files[0]!.name : null, inputOf(offer));
  }

  const fail = (message: string) => setFile({ status: 'failed', message });

  function choose(): void {
    void pickFiles({ types: [...TYPES, ...REFUSED_TYPES] }).then(
      (files) => open({ files }),
      () => fail(t`The file could not be fetched. Try again, or choose another.`),
    );
    void warmUp();
  }

  const paste = () =>
    void readClipboard().then(
      (pasted) =>
        pasted.trim() ? open({ pasted }) : fail(t`Nothing to paste. Copy the rows in your spreadsheet first.`),
      () => fail(t`The clipboard could not be read. Paste with Ctrl+V or ⌘V instead.`),
    );

  function clear(): void {
    running.current?.abort();
    setFile({ status: 'none' });
  }

  const onOffer = useEffectEvent(open);
  useEffect(() => {
    const offered = useOffered.getState();
    useOffered.setState(null, true);
    if (offered) onOffer(offered);
    const stopDrops = watchFileDrops({ onHover: setHovering, onDrop: (files) => onOffer({ files }) });
    const stopPastes = watchPastes((pasted) => onOffer({ pasted }));
    return () => {
      stopDrops();
      stopPastes();
      running.current?.abort();
    };
  }, []);

  return { file, hovering, choose, paste, clear };
}
