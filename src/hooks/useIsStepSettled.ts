import { useDebouncedValue } from "./useDebouncedValue";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** False just after `stepIndex` changes, so that a double tap on Next cannot submit the form. */
export function useIsStepSettled(stepIndex: number): boolean {
  return useDebouncedValue(stepIndex, DOUBLE_TAP_INTERVAL_MS) === stepIndex;
}
