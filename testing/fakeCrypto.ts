import { createHash } from 'node:crypto';

// Stands in for expo-crypto.

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA1: 'sha1', SHA256: 'sha256' };

export async function digest(algorithm: string, bytes: Uint8Array): Promise<Uint8Array> {
  return createHash(algorithm).update(bytes).digest();
}

export async function digestStringAsync(algorithm: string, text: string): Promise<string> {
  return createHash(algorithm).update(text).digest('hex');
}
