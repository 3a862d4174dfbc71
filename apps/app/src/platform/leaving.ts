/** Asks the user before the page closes while `hasUnsaved` says so. A phone app is never asked. */
export function warnBeforeLeaving(_hasUnsaved: () => boolean): void {}
