/** Returns whether the ISO instant `expiresAt` is at or before the Date `now`. */
export function isExpired(expiresAt, now) {
  return Date.parse(expiresAt) <= now.getTime();
}
