import { join } from 'node:path';
import { cruise, format } from 'dependency-cruiser';
import { RULES } from './import-rules.js';

/**
 * Turns an import of types into a call that dependency-cruiser is told to follow. Babel would drop it unseen.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
const keepTypeImports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const path of program.get('body')) {
        if (!path.isImportDeclaration() || path.node.importKind !== 'type') continue;
        path.replaceWith(types.callExpression(types.identifier('importTypes'), [path.node.source]));
      }
    },
  },
});

/**
 * Checks the import rules with dependency-cruiser.
 *
 * It cannot load TypeScript 7, and given a folder it would skip every TypeScript file and pass. So it gets globs,
 * Babel as its parser, and the `@/` alias by hand.
 * @param {string} root
 */
export async function checkImports(root) {
  const { output } = await cruise(
    ['packages/core/src', 'apps/app/src', 'apps/server/src'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    {
      baseDir: root,
      validate: true,
      ruleSet: { forbidden: RULES },
      doNotFollow: { path: 'node_modules|\\.po$' },
      exoticRequireStrings: ['importTypes'],
    },
    {
      alias: { '@': join(root, 'apps/app/src') },
      extensions: ['.ts', '.tsx', '.js', '.json', '.d.ts'],
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
    {
      babelConfig: {
        configFile: false,
        babelrc: false,
        // An `import()` inside JSX would go unseen.
        plugins: [keepTypeImports, '@babel/plugin-transform-react-jsx'],
        presets: [['@babel/preset-typescript', { onlyRemoveTypeImports: true }]],
      },
    },
  );
  if (typeof output === 'string') throw new TypeError('dependency-cruiser gave text in place of a result.');
  const report = await format(output, { outputType: 'err' });
  return { violations: output.summary.violations, report: /** @type {string} */ (report.output) };
}
