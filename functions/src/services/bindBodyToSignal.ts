/**
 * Returns a copy of `response` whose body rejects when `signal` aborts. Once ky's request has been
 * garbage collected, the signal that was passed to it no longer aborts a stalled body.
 */
export function bindBodyToSignal(response: Response, signal: AbortSignal): Response {
  return new Response(response.body?.pipeThrough(new TransformStream(), { signal }), response);
}
