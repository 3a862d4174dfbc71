import type { SignedIn } from '@team-gantt/core/api/account';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/data/session';
import { localProjects, type LocalProject } from '@/data/upload';
import { passkeys } from '@/platform/passkeys';
import { enterAccount, replacesAccount, revoke } from '../enter-and-leave';
import { unsentCount } from '../unsent';

type Offer = 'name' | 'upload' | 'passkey';

/** A token from the server that the device has not taken on yet. */
interface Grant extends SignedIn {
  serverUrl: string;
  byCode: boolean;
}

export type Stage =
  | { at: 'server' | 'email' | 'code' }
  | { at: 'replace'; grant: Grant }
  | { at: Offer; later: Offer[] };

/** Until it is asked, the server names a user after their address. */
const isUnnamed = ({ user }: SignedIn) => user.email.startsWith(`${user.displayName}@`);

/** The order of the sign-in sheet's steps. */
export function useSignIn(onClose: () => void) {
  const [stage, setStage] = useState<Stage>({ at: 'email' });
  const [local, setLocal] = useState<LocalProject[]>([]);
  const entered = useRef(false);
  const isSignedIn = useSession((session) => session?.expired === false);

  // Another tab may sign in or out meanwhile.
  useEffect(() => {
    if ('later' in stage ? !isSignedIn : isSignedIn && !entered.current) onClose();
  }, [stage, isSignedIn, onClose]);

  const offer = ([at, ...later]: Offer[]) => (at ? setStage({ at, later }) : onClose());

  async function enter(grant: Grant) {
    const isReturning = useSession.getState()?.userId === grant.user.id;
    entered.current = true;
    await enterAccount(grant.serverUrl, grant);
    const projects = isReturning ? [] : await localProjects().catch(() => []);
    setLocal(projects);
    const wanted: Record<Offer, boolean> = {
      name: grant.byCode && !isReturning && isUnnamed(grant),
      upload: projects.length > 0,
      passkey: grant.byCode && passkeys.worksWith(grant.serverUrl),
    };
    offer((['name', 'upload', 'passkey'] as const).filter((each) => wanted[each]));
  }

  function dropGrant() {
    if (stage.at === 'replace' && !entered.current) void revoke(stage.grant);
  }

  return {
    stage,
    local,
    enter,
    go(at: 'server' | 'email' | 'code') {
      dropGrant();
      setStage({ at });
    },
    async accept(grant: Grant) {
      if (replacesAccount(grant) && unsentCount() > 0) setStage({ at: 'replace', grant });
      else await enter(grant);
    },
    next: () => offer('later' in stage ? stage.later : []),
    close() {
      dropGrant();
      onClose();
    },
  };
}
