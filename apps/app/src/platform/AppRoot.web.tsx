import type * as Native from './AppRoot';

export const AppRoot: typeof Native.AppRoot = ({ children }) => children;
