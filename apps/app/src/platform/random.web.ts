// Browsers have `crypto.getRandomValues`, over plain HTTP too.
export {};
