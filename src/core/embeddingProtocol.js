// The terms of docs/embedding-endpoint.md that both the services and the client depend on.

export const EMBEDDING_DIMENSION_COUNT = 512;
export const EMBEDDING_TIMEOUT_MS = 15_000;
export const EMBEDDING_IMAGE_SIZE = 224;
export const MAX_PROMPT_LENGTH = 200;

/** Counts code points, so that an emoji is one character. Outer spaces are not sent. */
export function countPromptCharacters(prompt) {
  return Array.from(prompt.trim()).length;
}
