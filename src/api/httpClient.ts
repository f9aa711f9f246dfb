import { AxiosError, isAxiosError } from "axios";
import { useConnectionStore } from "../stores/connection";
import { useSessionStore } from "../stores/session";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_ERROR_STATUSES = [502, 504];

const getToken = () => useSessionStore.getState().session?.token;

/** Returns a function that removes the interceptor. */
export function configureHttpClient(apiUrl: string, onUnauthorized: () => void): () => void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });
  const interceptorId = client.instance.interceptors.response.use(
    (response) => {
      useConnectionStore.setState({ isServerReachable: true });
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.code !== AxiosError.ERR_CANCELED) {
        const status = error.response?.status;
        const isServerReachable = !!status && !GATEWAY_ERROR_STATUSES.includes(status);
        useConnectionStore.setState({ isServerReachable });
        // A late 401 for the previous user's token must not end the current session.
        if (status === 401 && error.config?.headers.Authorization === `Bearer ${getToken()}`) {
          onUnauthorized();
        }
      }
      throw error;
    },
  );
  return () => client.instance.interceptors.response.eject(interceptorId);
}

/** The URL and headers with which a native module can request an API path. */
export function buildAuthorizedRequest(path: string): {
  url: string;
  headers: Record<string, string>;
} {
  return {
    url: `${client.getConfig().baseURL}${path}`,
    headers: { Authorization: `Bearer ${getToken()}` },
  };
}
