/** The in-memory server of component tests. It stores records and has no business rules. */
import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/native";
import type { ErrorResponse } from "../src/api/generated";

export const API_URL = "http://api.example.com";

export const server = setupServer();

type Method = "get" | "post" | "put" | "patch" | "delete";

export interface ReceivedRequest {
  path: Record<string, unknown>;
  query: Record<string, string>;
  body: unknown;
}

/** Serves `reply`, or 204 without one. Returns the list of requests that the route receives. */
export function serveRoute<Response extends JsonBodyType>(
  method: Method,
  path: string,
  reply?: Response | ((request: ReceivedRequest) => Response),
  status = 200,
): ReceivedRequest[] {
  const requests: ReceivedRequest[] = [];
  server.use(
    http[method](API_URL + path, async ({ request, params }) => {
      const isJson = request.headers.get("Content-Type") === "application/json";
      const received = {
        path: params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: isJson ? await request.json() : undefined,
      };
      requests.push(received);
      const body = typeof reply === "function" ? reply(received) : reply;
      return body === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(body, { status });
    }),
  );
  return requests;
}

export function serveError(
  method: Method,
  path: string,
  status: number,
  error: Partial<ErrorResponse>,
): ReceivedRequest[] {
  return serveRoute(
    method,
    path,
    { code: "validation_failed", params: {}, fieldErrors: [], ...error },
    status,
  );
}

export function serveNetworkFailure(method: Method, path: string): void {
  server.use(http[method](API_URL + path, () => HttpResponse.error()));
}

/**
 * Withholds the response until the returned function fails the request. Call it before the test
 * ends, because the timeout of an open request keeps Jest running.
 */
export function servePendingRequest(method: Method, path: string): () => void {
  let resolveResponse: (response: Response) => void;
  const response = new Promise<Response>((resolve) => (resolveResponse = resolve));
  server.use(http[method](API_URL + path, () => response));
  return () => resolveResponse(HttpResponse.error());
}
