/** Finds words that a screen would show without the catalog. */
import { parseSync, traverse } from '@babel/core';

/** @typedef {import('@babel/core').types.Node} Node */

/** The props and fields that are shown or spoken, such as `label`, `aria-label` and `subtitle`. */
const SHOWN = /(?:label|title|placeholder|message|(?<!enterKey)hint)$|^(?:text|note|detail|error)$/i;
/** A field may also hold a code or a colour. */
const CODE = /^[a-z#]\w*$/;
const MACROS = new Set(['t', 'msg', 'plural', 'Trans', 'Plural']);
/** The product's name, and examples of addresses. */
const SAME_EVERYWHERE = /Team Gantt|\S*example\.com/g;

/**
 * The fixed texts that an expression can come to.
 * @param {Node | null | undefined} node
 * @returns {string[]}
 */
function textsOf(node) {
  switch (node?.type) {
    case 'JSXText':
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return node.quasis.map(({ value }) => value.raw);
    case 'JSXExpressionContainer':
      return textsOf(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(textsOf);
    case 'LogicalExpression':
      return textsOf(node.right);
    case 'BinaryExpression':
      return node.operator === '+' ? [node.left, node.right].flatMap(textsOf) : [];
    default:
      return [];
  }
}

/** @param {Node} node */
const nameOf = (node) => (node.type === 'Identifier' || node.type === 'JSXIdentifier' ? node.name : '');

/** @param {{ node: Node }} path */
const isMacro = ({ node }) =>
  node.leadingComments?.some(({ value }) => /^\W*i18n\W*$/.test(value)) ||
  (node.type === 'CallExpression' && MACROS.has(nameOf(node.callee))) ||
  (node.type === 'JSXElement' && MACROS.has(nameOf(node.openingElement.name)));

/**
 * @param {string} code
 * @param {string} file
 * @returns {string[]} each as `file:line: text`
 */
export function findBareStrings(code, file) {
  /** @type {string[]} */
  const found = [];
  /** @param {Node | null | undefined} node */
  function report(node) {
    for (const text of textsOf(node))
      if (/\p{L}{2}/u.test(text.replace(SAME_EVERYWHERE, '')))
        found.push(`${file}:${node?.loc?.start.line}: ${text.trim()}`);
  }
  /** @type {import('@babel/core').ParserOptions['plugins']} */
  const plugins = file.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'];
  const tree = parseSync(code, { configFile: false, babelrc: false, parserOpts: { plugins } });
  traverse(/** @type {Node} */ (tree), {
    noScope: true,
    'JSXElement|JSXFragment'(path) {
      const { node } = /** @type {{ node: import('@babel/core').types.JSXElement }} */ (path);
      const isCss = node.openingElement && nameOf(node.openingElement.name) === 'style';
      if (!isCss && !path.find(isMacro)) node.children.forEach(report);
    },
    JSXAttribute(path) {
      if (SHOWN.test(nameOf(path.node.name))) report(path.node.value);
    },
    ObjectProperty(path) {
      const isCode = textsOf(path.node.value).every((text) => CODE.test(text));
      if (SHOWN.test(nameOf(path.node.key)) && !isCode && !path.find(isMacro)) report(path.node.value);
    },
  });
  return found;
}
