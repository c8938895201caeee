import mapValues from 'lodash/mapValues';
import { aiReplySchema } from '../../functions/src/drafts/ai/aiReplySchema';
import { type Responder, respondWithJson, startJsonServer } from './jsonServer';

/** Returns the JSON that a model produces, with null for each field not in `fields`. */
export function buildAiContent(fields: object) {
  return JSON.stringify({ ...mapValues(aiReplySchema.shape, () => null), ...fields });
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
  const server = await startJsonServer(respond);
  return { ...server, baseUrl: `${server.origin}/v1` };
}
