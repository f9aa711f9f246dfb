import type { ContentDetail } from "../../src/api/generated";
import { runScenario } from "./control";

/** Creates an item with a photo in any state. `values` are the fields of the server's ContentScenario. */
export function createContent(
  dealerId: string,
  values: Record<string, unknown>,
): Promise<ContentDetail> {
  return runScenario("content", { dealerId, ...values });
}
