import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { canInstallFromDebian, installFromDebian } from './debian.js';
import { onPath } from './files.js';
import { Failure, runTool } from './run.js';

const DISABLED_FEATURES = [
  // Chromium would load the address bar's two popups for every context, which costs about a second of CPU time.
  'WebUIOmniboxPopup WebUIOmniboxAimPopup',
  // The rest is Playwright's own list, which this flag replaces.
  'AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter NetworkTimeServiceQuerying OptimizationHints',
  'PaintHolding PreconnectToSearch SuppressFullscreenFromUnfocusedView TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning msEdgeUpdateLaunchServicesPreferredVersion msForceBrowserSignIn',
].flatMap((line) => line.split(' '));

/** These keep the browser from calling out on its own. */
export const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

function usualPlaces() {
  const { PROGRAMFILES, LOCALAPPDATA, 'PROGRAMFILES(X86)': programFiles32 } = process.env;
  return [
    ...['chromium', 'google-chrome', 'google-chrome-stable'].flatMap(onPath),
    chromium.executablePath(),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...[PROGRAMFILES, programFiles32, LOCALAPPDATA].flatMap((folder) =>
      folder
        ? ['Google/Chrome/Application/chrome.exe', 'Microsoft/Edge/Application/msedge.exe'].map((exe) =>
            join(folder, exe),
          )
        : [],
    ),
  ];
}

export function findChromium() {
  const chosen = process.env.CHROMIUM;
  if (chosen && !existsSync(chosen)) throw new Failure(`CHROMIUM names ${chosen}, which does not exist.`);
  return chosen || usualPlaces().find((path) => existsSync(path));
}

/**
 * Installs a Chromium unless the machine has one.
 * @param {import('./run.js').RunOptions} options
 */
export async function ensureChromium(options) {
  if (findChromium()) return;
  console.log('Installing Chromium for the browser tests.');
  if (canInstallFromDebian()) {
    await installFromDebian(['chromium', 'fonts-liberation'], options);
  } else {
    await runTool('@playwright/test', ['playwright', 'install', '--no-shell', 'chromium'], options).catch(() => {
      throw new Failure('Chromium could not be downloaded. Install Chromium or Chrome, or set CHROMIUM to its path.');
    });
  }
}
