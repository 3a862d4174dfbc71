import { create } from 'zustand';
import { prefsLoaded, setPrefs, usePrefs } from './prefs';

/** Raise it to show the tour once more after an update. */
export const TOUR_VERSION = 1;

const useTour = create(() => ({ prefsRead: false, reopened: false }));

void prefsLoaded.then(() => useTour.setState({ prefsRead: true }));

export function useTourIsOpen(): boolean {
  const { prefsRead, reopened } = useTour();
  const unseen = usePrefs((prefs) => prefs.tourSeenVersion < TOUR_VERSION);
  return reopened || (prefsRead && unseen);
}

export const reopenTour = (): void => useTour.setState({ reopened: true });

export function finishTour(): void {
  useTour.setState({ reopened: false });
  void setPrefs({ tourSeenVersion: TOUR_VERSION });
}
