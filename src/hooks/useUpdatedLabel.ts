import { useEffect, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "./useFormat";

const TICK_INTERVAL_MS = 60_000;

/** "4 min ago", kept current while the screen stays open. */
export function useAge(instant: string | null | undefined): string | undefined {
  const { formatAge } = useFormat();
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return instant ? formatAge(instant) : undefined;
}

/** "Updated 4 min ago". */
export function useUpdatedLabel(instant: string | null | undefined): string | undefined {
  const { t } = useTranslation();
  const age = useAge(instant);
  return age && t("time.updated", { age });
}
