/** Asks that the stored data not be evicted when space runs low. A phone app's never is. */
export function requestLastingStorage(): void {}
