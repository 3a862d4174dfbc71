import { useLingui } from '@lingui/react/macro';
import { usePanel } from '@/data/panel';
import { Segmented } from '@/ui/Segmented';

type TaskTab = 'details' | 'comments';

export const useTaskTab = (): TaskTab => usePanel((panel) => (panel?.kind === 'task' && panel.tab) || 'details');

/** The form stays as it is, so there is nothing to ask. */
function showTab(tab: TaskTab): void {
  const panel = usePanel.getState();
  if (panel?.kind === 'task') usePanel.setState({ ...panel, tab: tab === 'comments' ? tab : undefined }, true);
}

export function TaskTabs({ comments }: { comments: number }) {
  const { t, i18n } = useLingui();
  const count = i18n.number(comments);
  return (
    <Segmented<TaskTab>
      label={t({ message: 'Show', context: 'names the tabs Details and Comments' })}
      options={[
        { value: 'details', label: t`Details` },
        { value: 'comments', label: comments > 0 ? t`Comments (${count})` : t`Comments` },
      ]}
      value={useTaskTab()}
      onChange={showTab}
    />
  );
}
