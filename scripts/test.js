import { stripVTControlCharacters } from 'node:util';
import { STEPS } from './checks/steps.js';
import { install } from './lib/install.js';
import { Failure, main } from './lib/run.js';

/**
 * Step names come first. Whatever follows them goes to the test runner of the one step named.
 * @param {string[]} words
 */
function readArguments(words) {
  const firstOther = words.findIndex((word) => !Object.hasOwn(STEPS, word));
  const names = firstOther < 0 ? words : words.slice(0, firstOther);
  const args = words.slice(names.length);
  if (args.length > 0 && (names.length !== 1 || STEPS[names[0] ?? '']?.length !== 2)) {
    throw new Failure(`There is no step "${args[0]}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  }
  return { steps: Object.entries(STEPS).filter(([name]) => names.length === 0 || names.includes(name)), args };
}

await main(async () => {
  const { steps, args } = readArguments(process.argv.slice(2));
  await install();

  // One step at a time: each of the slow ones already uses every core.
  const failed = [];
  for (const [name, step] of steps) {
    console.log(`▸ ${name}`);
    const started = Date.now();
    let output = '';
    try {
      // A lone step shows its output as it runs. Among several, only one that fails does.
      await step(steps.length === 1 ? {} : { onOutput: (text) => (output += text) }, args);
      for (const line of stripVTControlCharacters(output).match(/^ *(Tests:? .*|\d+ (passed|skipped|flaky).*)$/gm) ??
        [])
        console.log(`  ${line.trim()}`);
      console.log(`✓ ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
    } catch (error) {
      console.log(output, error instanceof Failure ? error.message : error);
      console.log(`✗ ${name}`);
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new Failure(`Failed. To run these again: npm test -- ${failed.join(' ')}`);
});
