// An install from a git URL runs no "prepack", only "prepare", which every install in a checkout runs too.
// npm sets the first of these only in the clone that it has made for the former.
const { _PACOTE_NO_PREPARE_: isFromGit, npm_config_global: isGlobal, npm_config_install_links: copies } = process.env;

if (isFromGit && isGlobal === 'true' && copies !== 'true') {
  // It would report success, and leave a link to the clone that it then deletes.
  console.error('To install from a git URL with -g, npm needs --install-links too.');
  process.exitCode = 1;
} else if (isFromGit) {
  void import('./build.js');
}
