/** Returns `apiUrl`, or throws unless it is https. `allowsHttp` also admits http, for development builds. */
export function validateApiUrl(apiUrl, { allowsHttp }) {
  const allowedPrefixes = allowsHttp ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some((prefix) => apiUrl?.startsWith(prefix))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${allowedPrefixes.join(' or ')}, but is ${apiUrl}`);
  }
  return apiUrl;
}
