import NativeFormData from 'react-native/Libraries/Network/FormData';

// Android sends a multipart body only if the request has no other Content-Type, and axios's default is urlencoded.
test("passes React Native's FormData to XMLHttpRequest unchanged and without a Content-Type", async () => {
  const request = { open: jest.fn(), setRequestHeader: jest.fn(), getAllResponseHeaders: () => '', status: 200 };
  Object.assign(request, { onloadend: null, send: jest.fn(() => request.onloadend()) });
  // axios reads both globals when it is loaded.
  Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: jest.fn(() => request) });
  const { createHttpClient } = jest.requireActual('./http-client');
  const form = new NativeFormData();
  form.append('messages', { uri: 'file:///cache/messages.json', name: 'messages.json', type: 'application/json' });

  await createHttpClient({ baseUrl: 'https://api.test' }).post('/chats', form);

  expect(request.send.mock.calls[0][0]).toBe(form);
  expect(request.setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
});
