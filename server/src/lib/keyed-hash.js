import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns an HMAC function. `purpose` separates the uses of `secret`, so a hash from one is invalid in another. */
export function createKeyedHasher(secret) {
  return (purpose, value) => createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

export function isEqualInConstantTime(firstText, secondText) {
  const firstBytes = Buffer.from(firstText);
  const secondBytes = Buffer.from(secondText);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
