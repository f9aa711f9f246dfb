import { useState } from "react";
import { useServices } from "../../services/AppServices";
import type { MediaSource, PickRequest } from "../../services/mediaPicker";
import { useProfile } from "../../stores/session";
import { importFiles, type ImportResult } from "../../utils/mediaImport";

type ImportState =
  { status: "idle" | "importing" | "failed" } | { status: "denied"; source: MediaSource };

interface MediaImport {
  state: ImportState;
  importMedia(request: PickRequest): Promise<ImportResult>;
}

/** Opens the gallery or the camera, and copies the picked files into the user's directory. */
export function useMediaImport(): MediaImport {
  const services = useServices();
  const userId = useProfile().id;
  const [state, setState] = useState<ImportState>({ status: "idle" });

  async function importMedia(request: PickRequest): Promise<ImportResult> {
    setState({ status: "importing" });
    const pick = await services.mediaPicker.pickMedia(request).catch(() => null);
    const result =
      pick?.status === "picked"
        ? await importFiles(services, userId, pick.files)
        : { attachments: [], hasFailed: pick === null };
    setState(
      pick?.status === "denied"
        ? { status: "denied", source: request.source }
        : { status: result.hasFailed ? "failed" : "idle" },
    );
    return result;
  }

  return { state, importMedia };
}
