import { create } from 'zustand';
import { sessionLoaded, useSession } from './session';

export interface SignInRequest {
  /** Closes the sign-in sheet. Whoever opened it goes on if the user is now signed in. */
  close(): void;
}

export const useSignInRequest = create<SignInRequest | null>(() => null);

const signedIn = () => useSession.getState()?.expired === false;

let closed: Promise<void> | null = null;

/** Opens the sign-in sheet unless the user is signed in. Resolves to whether the action may go on. */
export async function requireSignIn(): Promise<boolean> {
  await sessionLoaded;
  if (!signedIn()) {
    closed ??= new Promise((resolve) => {
      const close = () => {
        if (useSignInRequest.getState()?.close !== close) return;
        closed = null;
        useSignInRequest.setState(null, true);
        resolve();
      };
      useSignInRequest.setState({ close }, true);
    });
  }
  await closed;
  return signedIn();
}
