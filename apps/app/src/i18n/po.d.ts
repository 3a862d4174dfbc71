/// <reference types="expo/types/metro-require" />

declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}
