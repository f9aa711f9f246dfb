/** Request options for a form with a file. Null members of `body` are omitted. */
export function buildMultipartOptions<Body extends Record<string, string | Blob | null>>(
  body: Body,
) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== null) {
      formData.append(name, value);
    }
  }
  return {
    body,
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => formData,
    // Without this header, axios declares a URL-encoded body, which Android refuses to send.
    headers: { "Content-Type": "multipart/form-data" },
    throwOnError: true as const,
  };
}
