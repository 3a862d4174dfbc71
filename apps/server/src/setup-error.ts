/** The server cannot start as it is set up. The message is one line that says what to change. */
export class SetupError extends Error {}
