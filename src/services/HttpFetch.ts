export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The subset of `fetch` that the forecast client uses. */
export type HttpFetch = (url: string, init: { signal: AbortSignal }) => Promise<HttpResponse>;
