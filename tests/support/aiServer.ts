import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import mapValues from 'lodash/mapValues';
import { aiReplySchema } from '../../functions/src/drafts/ai/aiReplySchema';

type Responder = (response: ServerResponse) => void;

/** Returns the JSON that a model produces, with null for each field not in `fields`. */
export function buildAiContent(fields: object) {
  return JSON.stringify({ ...mapValues(aiReplySchema.shape, () => null), ...fields });
}

export function respondWithJson(status: number, body: object): Responder {
  return response => {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  };
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWithJson(200, {
    id: 'completion-1',
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  });
}

/** Starts a chat completions server on a free loopback port. It records each request. */
export async function startAiServer(respond: Responder) {
  const requests: object[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
