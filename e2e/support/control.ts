/** HTTP access to the test stack's scenario routes and to the fake Meta server's control routes. */

export function getPreviewUrl(): string {
  return process.env.PREVIEW_URL!;
}

async function requestJson<Result>(
  url: string,
  options: { method?: string; body?: unknown; token?: string } = {},
): Promise<Result> {
  const { body, token, method = body === undefined ? "GET" : "POST" } = options;
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

export function runScenario<Result>(path: string, body: unknown = {}): Promise<Result> {
  return requestJson(`${getPreviewUrl()}/scenarios/${path}`, { body });
}

export function getAddresses(): Promise<{ apiUrl: string; metaUrl: string }> {
  return requestJson(`${getPreviewUrl()}/scenarios/addresses`);
}

export async function controlMeta<Result>(path: string, body?: unknown): Promise<Result> {
  return requestJson(`${(await getAddresses()).metaUrl}/control/${path}`, { body });
}

export async function listMail(recipient: string): Promise<{ subject: string; body: string }[]> {
  return controlMeta(`mail?recipient=${encodeURIComponent(recipient)}`);
}

/** Calls the real API as a user, to arrange a test or to act as a second person. */
export async function callApi<Result>(
  email: string,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const { token } = await runScenario<{ token: string }>("sessions", { email });
  return requestJson((await getAddresses()).apiUrl + path, { method, body, token });
}
