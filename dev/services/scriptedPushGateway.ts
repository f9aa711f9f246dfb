import type { PushedNotification, PushGateway, PushHandler } from "../../src/services/pushGateway";

const INTERVAL_MS = 6000;
// No record has this id, so opening an event shows how a deleted subject is explained.
const subjectId = "00000000-0000-4000-8000-000000000000";
const params = { title: "Yeni SUV showroomda", format: "post", dealerName: "Kadıköy Otomotiv" };

const SCRIPT: PushedNotification[] = [
  { type: "approval", code: "content_approved", subjectId, params },
  {
    type: "publishing",
    code: "content_published",
    subjectId,
    params: { ...params, platforms: "facebook,instagram" },
  },
  {
    type: "performance",
    code: "content_high_reach",
    subjectId,
    params: { ...params, reach: 21304 },
  },
];

/** Emits one event of each type after sign-in, without a server. */
export function createScriptedPushGateway(): PushGateway {
  const handlers = new Set<PushHandler>();
  return {
    register() {
      const timers = SCRIPT.map((notification, index) =>
        setTimeout(
          () => handlers.forEach((handler) => handler({ kind: "notification", notification })),
          (index + 1) * INTERVAL_MS,
        ),
      );
      return () => timers.forEach(clearTimeout);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
