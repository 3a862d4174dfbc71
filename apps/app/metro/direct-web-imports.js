const { existsSync } = require('node:fs');
const { dirname, join } = require('node:path');

const EXPORTS = join(dirname(require.resolve('react-native-web/package.json')), 'dist/exports');

const requiresReactNative = ({ id, init }) =>
  id.type === 'Identifier' && init?.callee?.name === 'require' && init.arguments[0]?.value === 'react-native';

const partIn = (use) => use.key === 'object' && !use.parent.computed && use.parent.property.name;

const codeFor = (part) =>
  existsSync(join(EXPORTS, part)) ? `require('react-native-web/dist/exports/${part}').default` : 'undefined';

/**
 * A Babel plugin that turns `const rn = require('react-native'); rn.View` into a require of that one part.
 * react-native-web's own plugin gives this form, which is the router's, its index, and that runs every part.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program({ scope }) {
      for (const { path, referencePaths: uses } of Object.values(scope.bindings)) {
        if (!path.isVariableDeclarator() || !requiresReactNative(path.node) || !uses.every(partIn)) continue;
        for (const use of uses) use.parentPath.replaceWith(template.expression.ast(codeFor(partIn(use))));
        path.remove();
      }
    },
  },
});
