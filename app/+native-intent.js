import { isShareLink } from '../src/lib/share-link';

/**
 * The share link names no route. A cold start opens Home and a running app stays on its screen; from there
 * `usePendingShareRedirect` opens Import as soon as a user is signed in.
 */
export function redirectSystemPath({ path, initial }) {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
