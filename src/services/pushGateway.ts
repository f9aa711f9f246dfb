import { AppState } from "react-native";
import { io } from "socket.io-client";

export interface PushedNotification {
  type: "approval" | "publishing" | "performance";
  code: string;
  subjectId: string;
  params: Record<string, string | number>;
}

export type PushMessage =
  | { kind: "notification"; notification: PushedNotification }
  | { kind: "change"; resources: string[] }
  // Messages that were sent before this one may have been missed.
  | { kind: "connected" };

export type PushHandler = (message: PushMessage) => void;

/** Both methods return a function that undoes the call. */
export interface PushGateway {
  register(token: string): () => void;
  onMessage(handler: PushHandler): () => void;
}

export function createSocketPushGateway(apiUrl: string): PushGateway {
  const handlers = new Set<PushHandler>();
  const dispatchMessage = (message: PushMessage) => handlers.forEach((handler) => handler(message));

  return {
    register(token) {
      const socket = io(apiUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
      socket.on("connect", () => dispatchMessage({ kind: "connected" }));
      socket.on("notification", (notification: PushedNotification) =>
        dispatchMessage({ kind: "notification", notification }),
      );
      socket.on("change", ({ resources }: { resources: string[] }) =>
        dispatchMessage({ kind: "change", resources }),
      );
      // Socket.IO reconnects after a lost connection, but not after the server has refused one.
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active" && !socket.active) {
          socket.connect();
        }
      });
      return () => {
        subscription.remove();
        socket.disconnect();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
