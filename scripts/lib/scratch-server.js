const SETTINGS = [
  'HOST',
  'PUBLIC_URL',
  'TRUST_PROXY',
  'DATABASE_URL',
  'S3_URL',
  'METRICS_PORT',
  'SMTP_URL',
  'BILLING',
  'SIGNUP',
  'PUSH',
];

/**
 * The environment of a server that must not reach the user's own data or mail, whatever their shell has set.
 * @param {string} dataDir
 * @param {number | string} port
 */
export const scratchEnvironment = (dataDir, port) => ({
  ...process.env,
  ...Object.fromEntries(SETTINGS.map((name) => [name, ''])),
  DATA_DIR: dataDir,
  PORT: String(port),
});
