import { useLingui } from '@lingui/react/macro';
import { closePanel } from '@/data/panel';
import { Sheet } from '@/ui/Sheet';
import { ChooseFile } from './ChooseFile';
import { ReviewSheet } from './ReviewSheet';
import { usePlanFile } from './use-plan-file';

export default function ImportSheet() {
  const { t } = useLingui();
  const { file, hovering, choose } = usePlanFile();
  if (file.status === 'read') return <ReviewSheet fileName={file.name} table={file.table} onChooseFile={choose} />;
  return (
    <Sheet title={t`Import a plan`} onClose={closePanel}>
      <ChooseFile file={file} hovering={hovering} onChoose={choose} />
    </Sheet>
  );
}
