/** The content requests of the draft sync, which runs outside any screen. */
import { parseApiError } from "./errors";
import {
  createContent,
  getContent,
  submitContent,
  updateContent,
  type ContentDetail,
  type ContentFields,
} from "./generated";

/** Returns null if the item was deleted. */
export async function fetchItem(contentId: string): Promise<ContentDetail | null> {
  try {
    return (await getContent({ path: { content_id: contentId } })).data;
  } catch (error) {
    if (parseApiError(error).code === "not_found") {
      return null;
    }
    throw error;
  }
}

/** Returns the existing item, unchanged, if `contentId` was already created. */
export async function createItem(contentId: string, fields: ContentFields): Promise<ContentDetail> {
  return (await createContent({ body: { id: contentId, ...fields } })).data;
}

export async function updateItem(
  { id, version }: ContentDetail,
  fields: ContentFields,
): Promise<ContentDetail> {
  return (await updateContent({ path: { content_id: id }, body: { version, ...fields } })).data;
}

export async function submitItem({ id, version }: ContentDetail): Promise<ContentDetail> {
  return (await submitContent({ path: { content_id: id }, body: { version } })).data;
}
