/** The routes that the composer uses, over records in memory. */
import { http, HttpResponse } from "msw";
import type {
  ContentCreation,
  ContentDetail,
  ContentFields,
  ContentValidation,
} from "../src/api/generated";
import { buildContentSummary } from "./factories/content";
import { buildUploadedFile } from "./factories/drafts";
import { API_URL, server, serveRoute } from "./server";

type Write = "create" | "update" | "submit";

function buildItem(id: string, fields: ContentFields): ContentDetail {
  const summary = buildContentSummary({
    id,
    state: "draft",
    title: fields.caption,
    scheduledTime: null,
  });
  const item = { ...summary, actions: ["edit"], requiresApproval: true } as ContentDetail;
  return applyFields(item, fields);
}

function applyFields(item: ContentDetail, fields: ContentFields): ContentDetail {
  const { format, platforms, caption, mediaIds, publishNow = false } = fields;
  return {
    ...item,
    format,
    platforms,
    caption,
    publishNow,
    media: mediaIds.map(buildUploadedFile),
  };
}

export function serveDraftRoutes() {
  const items = new Map<string, ContentDetail>();
  const writes: Write[] = [];
  const uploadedIds: string[] = [];
  const lostResponses = new Set<Write>();

  function storeItem(write: Write, item: ContentDetail): Response {
    items.set(item.id, item);
    writes.push(write);
    return lostResponses.delete(write) ? HttpResponse.error() : HttpResponse.json(item);
  }

  server.use(
    http.post(`${API_URL}/media`, async ({ request }) => {
      const id = /name="id"\s+(\S+)/.exec(await request.text())![1]!;
      uploadedIds.push(id);
      return HttpResponse.json(buildUploadedFile(id));
    }),
    http.post(`${API_URL}/content`, async ({ request }) => {
      const body = (await request.json()) as ContentCreation;
      return storeItem("create", items.get(body.id) ?? buildItem(body.id, body));
    }),
    http.get<{ id: string }>(`${API_URL}/content/:id`, ({ params }) =>
      items.has(params.id)
        ? HttpResponse.json(items.get(params.id))
        : HttpResponse.json({ code: "not_found", fieldErrors: [] }, { status: 404 }),
    ),
    http.patch<{ id: string }>(`${API_URL}/content/:id`, async ({ params, request }) => {
      const item = applyFields(items.get(params.id)!, (await request.json()) as ContentFields);
      return storeItem("update", { ...item, version: item.version + 1 });
    }),
    http.post<{ id: string }>(`${API_URL}/content/:id/submit`, ({ params }) => {
      const item = items.get(params.id)!;
      return storeItem("submit", { ...item, state: "pending", version: item.version + 1 });
    }),
  );
  serveRoute("get", "/content", () => ({ items: [...items.values()], nextCursor: null }));
  serveRoute("get", "/content/limits", {
    maxCaptionLength: 2200,
    maxPostMediaCount: 10,
    maxReelSeconds: 90,
    minScheduleMinutes: 10,
    maxScheduleDays: 75,
  });
  serveRoute<ContentValidation>("post", "/content/validate", {
    fieldErrors: [],
    bannedWords: [],
    captionLength: 0,
  });
  serveRoute("get", "/social-accounts", { accounts: [] });
  serveRoute("get", "/suspensions/active", { items: [] });

  return {
    items,
    writes,
    uploadedIds,
    /** The next `write` is applied, and its response never arrives. */
    loseResponse: (write: Write) => lostResponses.add(write),
    /** Changes an item as another user would. */
    changeItem(id: string, changes: Partial<ContentDetail>): void {
      const item = items.get(id)!;
      items.set(id, { ...item, version: item.version + 1, ...changes });
    },
  };
}
