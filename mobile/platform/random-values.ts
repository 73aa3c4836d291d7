import { getRandomValues } from 'expo-crypto';

// uuid draws from the Web Crypto API, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;
