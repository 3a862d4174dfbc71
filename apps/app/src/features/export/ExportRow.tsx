import { useLingui } from '@lingui/react/macro';
import FileOutput from 'lucide-react-native/icons/file-output';
import { FeatureRow } from '@/components/job/FeatureRow';
import { deferred } from '@/ui/deferred';

const ExportSheet = deferred(() => import('./ExportSheet'));

/** Its sheet starts on the project, if one is given. */
export function ExportRow({ projectId }: { projectId?: string }) {
  const { t } = useLingui();
  return (
    <FeatureRow
      feature="export"
      icon={FileOutput}
      title={t`Export`}
      subtitle={t`A project’s plan or its conversations`}
      sheet={(close) => <ExportSheet firstId={projectId} onClose={close} />}
    />
  );
}
