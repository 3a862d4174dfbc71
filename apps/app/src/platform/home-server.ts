const BUILT_IN = process.env.EXPO_PUBLIC_SERVER_URL as string | undefined;

/** The server that the app talks to until the user names another, and whether they may. */
export const homeServer: { url: string | null; changeable: boolean } = {
  url: BUILT_IN ? new URL(BUILT_IN).origin : null,
  changeable: true,
};
