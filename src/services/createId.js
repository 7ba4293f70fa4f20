import { randomUUID } from 'expo-crypto';

/** @returns {string} A random version 4 UUID for a new record. */
export function createId() {
  return randomUUID();
}
