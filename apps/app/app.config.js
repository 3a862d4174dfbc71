const withLanguages = require('./plugins/with-languages');

/** The pages of a server that open in the app. Its `apple-app-site-association` names the same. */
const LINKED_PATHS = ['/invite', '/nearby'];

/** Both systems fix at build time the domain whose links open the app, and iOS also that of its passkeys. */
function withDomain(config, host) {
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINKED_PATHS.map((path) => ({ scheme: 'https', host, path })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [links] },
  };
}

/** Adds to app.json what differs between publishers. The settings are in docs/phones.md. */
module.exports = ({ config }) => {
  // knip calls this too, without app.json.
  if (!config.slug) return config;
  const {
    EXPO_PUBLIC_SERVER_URL: server,
    EAS_PROJECT_ID: projectId,
    GOOGLE_SERVICES_JSON,
    APPLE_TEAM_ID,
  } = process.env;
  const own = withLanguages({
    ...config,
    ios: { ...config.ios, appleTeamId: APPLE_TEAM_ID },
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    extra: { ...config.extra, ...(projectId && { eas: { projectId } }) },
  });
  return server?.startsWith('https://') ? withDomain(own, new URL(server).hostname) : own;
};
