import type { ComponentType } from 'react';

/** Such as the default export of `lucide-react-native/icons/plus`. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
