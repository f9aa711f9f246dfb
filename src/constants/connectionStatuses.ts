import type { ConnectionStatus } from "../api/generated";
import type { Tone } from "./theme";

export const CONNECTION_STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: "success",
  expiring: "warning",
  expired: "error",
  revoked: "error",
  not_connected: "neutral",
};
