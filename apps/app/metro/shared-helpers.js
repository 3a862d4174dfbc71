/**
 * A Babel plugin for packages that TypeScript compiled with its helpers in every file, as the router was. Their copies
 * of `__importStar` make up a fifth of it, and each builds its own copy of React's exports.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program({ scope }) {
      const helper = scope.getOwnBinding('__importStar')?.path;
      if (!helper?.isVariableDeclarator()) return;
      helper.get('init').replaceWith(template.expression.ast`require('@babel/runtime/helpers/interopRequireWildcard')`);
      scope.crawl();
      for (const name of ['__createBinding', '__setModuleDefault']) {
        const binding = scope.getOwnBinding(name);
        if (binding && !binding.referenced) binding.path.remove();
      }
    },
  },
});
