/**
 * The JSX runtime of the timeline's drawing in the production web build; see `metro/web-resolver.js`. It calls a primitive on the
 * spot, so that React keeps one node for it and not two.
 */
import type { ElementType, Key, ReactNode } from 'react';
import { jsx as elementOf } from 'react/jsx-runtime';
import { PRIMITIVES } from './Primitives.web';

export { Fragment } from 'react/jsx-runtime';

export const jsx = (type: ElementType, props: object, key?: Key): ReactNode =>
  PRIMITIVES.has(type) ? (type as (props: object, key?: Key) => ReactNode)(props, key) : elementOf(type, props, key);

/** @alias Only React's development build tells them apart. */
export const jsxs = jsx;
