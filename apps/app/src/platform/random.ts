import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`.
globalThis.crypto ??= { getRandomValues } as Crypto;
