import type { DraftExtractor } from '../DraftExtractor';
import { aiReplySchema } from './aiReplySchema';
import { buildSystemPrompt } from './buildSystemPrompt';

/** Leaves 3 s of the app's 10 s deadline for the network and a cold start. */
const AI_TIMEOUT_MS = 7000;

const TRACING_VARIABLES = [
  'LANGCHAIN_TRACING',
  'LANGCHAIN_TRACING_V2',
  'LANGCHAIN_VERBOSE',
  'LANGSMITH_TRACING',
  'LANGSMITH_TRACING_V2',
];

interface AiSettings {
  /** The root of an OpenAI-compatible API, without `/chat/completions`. */
  baseUrl: string;
  model: string;
  apiKey: string;
}

/** LangChain uploads or prints every prompt when one of these is set; no model option overrides them. */
function disableTracing(): void {
  for (const name of TRACING_VARIABLES) {
    delete process.env[name];
  }
}

export function createAiExtractor(
  { baseUrl, model, apiKey }: AiSettings,
  timeoutMs = AI_TIMEOUT_MS,
): DraftExtractor {
  disableTracing();
  return {
    async extractDraft({ text, ...context }) {
      // All functions share one bundle; a static import would slow every cold start.
      const { ChatOpenAICompletions } = await import('@langchain/openai');
      const chatModel = new ChatOpenAICompletions({
        model,
        apiKey,
        maxRetries: 0,
        configuration: { baseURL: baseUrl, logLevel: 'off' },
      });
      return chatModel
        .withStructuredOutput(aiReplySchema, { name: 'draft', method: 'jsonSchema', strict: true })
        .invoke(
          [
            { role: 'system', content: buildSystemPrompt(context) },
            { role: 'user', content: text },
          ],
          // Unlike the client's timeout, this one also covers a response body that stalls.
          { timeout: timeoutMs },
        );
    },
  };
}
