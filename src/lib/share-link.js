const SHARE_LINK = /^[\w+.-]+:\/\/expo-sharing\/?$/;

/** Returns whether `url` is the link with which expo-sharing opens the app after a share, on either platform. */
export function isShareLink(url) {
  return SHARE_LINK.test(url);
}
