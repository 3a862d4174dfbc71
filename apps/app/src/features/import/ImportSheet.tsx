import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { closePanel } from '@/data/panel';
import { Sheet } from '@/ui/Sheet';
import { ChooseFile } from './ChooseFile';
import type { Destination } from './destination';
import { ReviewSheet } from './ReviewSheet';
import { usePlanFile } from './use-plan-file';

export default function ImportSheet() {
  const { t } = useLingui();
  const planFile = usePlanFile();
  // Once the user has set it, it outlasts a change of file, sheet or encoding.
  const [destination, setDestination] = useState<Destination | null>(null);
  const { file, choose, clear } = planFile;
  if (file.status === 'read') {
    const onChange = file.name === null ? clear : choose;
    return <ReviewSheet file={file} chosen={destination} onChoose={setDestination} onChangeFile={onChange} />;
  }
  return (
    <Sheet title={t`Import a plan`} onClose={closePanel}>
      <ChooseFile {...planFile} />
    </Sheet>
  );
}
