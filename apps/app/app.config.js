/** Adds to app.json the domain whose passkeys the iOS app may use, which iOS fixes when the app is built. */
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://')) return config;
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(server).hostname}`] } };
};
