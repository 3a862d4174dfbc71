const WEB_PLUGINS = [require.resolve('./metro/direct-web-imports'), require.resolve('./metro/shared-helpers')];

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: ['@lingui/babel-plugin-lingui-macro', ...(web ? WEB_PLUGINS : [])],
  };
};
