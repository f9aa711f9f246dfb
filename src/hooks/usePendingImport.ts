import { useState } from "react";
import type { Attachment } from "../utils/attachments";
import type { ImportResult } from "../utils/mediaImport";

/** The form tracks the import, because it can outlast the `MediaField` that started it. */
export interface ImportProps {
  isImporting: boolean;
  onImport(pendingImport: Promise<ImportResult>): void;
}

/** `addAttachments` runs after later renders, so it must update state with an updater function. */
export function usePendingImport(addAttachments: (added: Attachment[]) => void): ImportProps {
  const [isImporting, setIsImporting] = useState(false);

  async function trackImport(pendingImport: Promise<ImportResult>): Promise<void> {
    setIsImporting(true);
    const { attachments } = await pendingImport;
    if (attachments.length > 0) {
      addAttachments(attachments);
    }
    setIsImporting(false);
  }

  return { isImporting, onImport: trackImport };
}
