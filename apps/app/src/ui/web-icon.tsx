import { createElement, memo, type ComponentProps } from 'react';
import type { Icon } from './icon';

interface Drawing {
  size: number;
  node: [tag: string, attributes: object][];
}

/**
 * Stands in for Lucide's `createLucideIcon` in the web build; see metro.config.js. Lucide's own goes through
 * react-native-svg and react-native-web for every stroke.
 */
export default function createIcon(drawing: Drawing): Icon {
  return memo(function WebIcon({ size = 24, color = 'currentColor', strokeWidth = 2 }: ComponentProps<Icon>) {
    return (
      <svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${drawing.size} ${drawing.size}`}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawing.node.map(([tag, attributes]) => createElement(tag, attributes))}
      </svg>
    );
  });
}
