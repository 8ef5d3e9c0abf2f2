import { randomUUID } from 'expo-crypto';

// ical-generator calls `crypto.randomUUID()` for every event, and Hermes has no `crypto` global.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { randomUUID } });
