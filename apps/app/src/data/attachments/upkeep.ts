/** Import it once, at the start: it resumes uploads, tidies an account's files, and erases them when it leaves. */
import { onAccountErased, onReset } from '../device-data';
import { replica, useOpenAccount } from '../replica';
import { eraseAllShelves, openShelf, shelfOf } from './shelves';
import { tidy } from './tidy';
import './uploads';

const TIDY_AFTER_MS = 20_000;

async function tidyOpenShelf(): Promise<void> {
  const { shelf, isOpen } = await openShelf();
  await tidy(shelf, replica, Date.now(), isOpen);
}

let timer: ReturnType<typeof setTimeout> | undefined;

function tidySoon(): void {
  clearTimeout(timer);
  // What it leaves undone is done at the next start.
  timer = setTimeout(() => void tidyOpenShelf().catch(() => undefined), TIDY_AFTER_MS);
}

onAccountErased((account) => shelfOf(account).clear());
onReset(eraseAllShelves);
useOpenAccount.subscribe(tidySoon);
tidySoon();
