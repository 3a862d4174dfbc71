/** The server that the app talks to until the user names another, and whether they may. */
export const homeServer: { url: string | null; changeable: boolean } = {
  url: (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined)?.replace(/\/$/, '') || null,
  changeable: true,
};
