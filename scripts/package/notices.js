import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../lib/paths.js';

const INTRODUCTION = `Team Gantt's server and web app are built from, or with, the packages below.
The holiday data has a licence of its own, in web/holidays/LICENSE.txt.`;

/** @param {string} folder */
const licenceIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim())
    .join('\n\n');

/** The licence of every package that the server or the app depends on, each text once. */
export function thirdPartyNotices() {
  /** @type {{ packages: Record<string, { version?: string, license?: string, dev?: boolean, link?: boolean }> }} */
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  /** @type {Map<string, string[]>} */
  const namesByText = new Map();
  for (const [path, { version, license, dev, link }] of Object.entries(packages)) {
    if (dev || link || !path.includes('node_modules/') || !existsSync(join(ROOT, path))) continue;
    const text = licenceIn(join(ROOT, path)) || `Licence: ${license ?? 'not stated'}`;
    namesByText.set(text, [...(namesByText.get(text) ?? []), `${path.split('node_modules/').at(-1)} ${version}`]);
  }
  const sections = [...namesByText].map(([text, names]) => `${names.join('\n')}\n\n${text}`);
  return `${[INTRODUCTION, ...sections].join(`\n\n${'-'.repeat(80)}\n\n`)}\n`;
}
