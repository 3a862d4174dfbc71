import type { ServerInfo } from '@team-gantt/core/api/account';
import { useCallback, useEffect, useState } from 'react';
import { checkServer } from '@/data/server';

interface Check {
  checking: boolean;
  info?: ServerInfo;
  error?: unknown;
}

/** Asks the server about itself when the sheet opens, and again for another `url`. */
export function useServerCheck(url: string | null) {
  const [check, setCheck] = useState<Check>({ checking: true });
  const [round, setRound] = useState(0);

  useEffect(() => {
    let current = true;
    checkServer().then(
      (info) => current && setCheck({ checking: false, info }),
      (error: unknown) => current && setCheck({ checking: false, error }),
    );
    return () => void (current = false);
  }, [url, round]);

  const retry = useCallback(() => {
    setCheck((last) => ({ ...last, checking: true }));
    setRound((last) => last + 1);
  }, []);
  return { ...check, retry };
}
