import { validateApiUrl } from './api-url';

test('accepts an https address in a release build', () => {
  expect(validateApiUrl('https://api.example.com', { allowsHttp: false })).toBe('https://api.example.com');
});

test('refuses an http address in a release build', () => {
  expect(() => validateApiUrl('http://api.example.com', { allowsHttp: false })).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://, but is http://api.example.com',
  );
});

test('accepts an http address in a development build', () => {
  expect(validateApiUrl('http://localhost:3000', { allowsHttp: true })).toBe('http://localhost:3000');
});

test('refuses a missing address', () => {
  expect(() => validateApiUrl(undefined, { allowsHttp: true })).toThrow('but is undefined');
});
