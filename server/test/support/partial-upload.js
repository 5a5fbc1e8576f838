import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { buildUploadForm, createSpace } from './actions.js';

const FIRST_CHUNK_BYTES = 200;

async function readResponse(request) {
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await readJson(response) };
}

/** Sends the start of an upload to a new Space. `finish()` sends the rest and returns the promise `response`. */
export async function startPartialUpload(server, client) {
  const encodedForm = new Response(buildUploadForm({ spaceId: (await createSpace(client)).id }));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = http.request(`${server.url}/chats`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${client.session.accessToken}`,
      'content-type': encodedForm.headers.get('content-type'),
      'idempotency-key': randomUUID(),
      // The interim response confirms that the server has started to handle the request.
      expect: '100-continue',
    },
  });
  const response = readResponse(request);
  await once(request, 'continue');
  request.write(body.subarray(0, FIRST_CHUNK_BYTES));

  return {
    response,
    abort: () => request.destroy(),
    finish() {
      request.end(body.subarray(FIRST_CHUNK_BYTES));
      return response;
    },
  };
}
