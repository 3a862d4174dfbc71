import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { guardPanel } from '@/data/panel';
import { warnBeforeLeaving } from '@/platform/leaving';
import { Dialog } from '@/ui/Dialog';

let mounted = 0;
warnBeforeLeaving(() => mounted > 0);

/** While it is mounted, the open panel is not closed or replaced without a question. */
export function LeaveGuard() {
  const { t } = useLingui();
  const [question, setQuestion] = useState<{ resolve: (leave: boolean) => void } | null>(null);
  useEffect(() => {
    mounted++;
    const unguard = guardPanel(() => new Promise((resolve) => setQuestion({ resolve })));
    return () => {
      mounted--;
      unguard();
    };
  }, []);

  if (!question) return null;
  const answer = (leave: boolean) => () => {
    setQuestion(null);
    question.resolve(leave);
  };
  return (
    <Dialog
      danger
      title={t`Discard your changes?`}
      message={t`What you changed here has not been saved.`}
      cancelLabel={t`Keep editing`}
      confirmLabel={t`Discard`}
      onCancel={answer(false)}
      onConfirm={answer(true)}
    />
  );
}
