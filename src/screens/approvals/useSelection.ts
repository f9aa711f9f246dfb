import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_SELECTION_COUNT } from "../../api/approvals";
import type { ApprovalEntry } from "../../api/generated";
import type { ReviewTarget } from "../../components/review/useReview";
import { useBackButton } from "../../hooks/useBackButton";
import { showSnackbar } from "../../stores/feedback";
import { buildReviewTarget } from "./subjects";

/**
 * The selected entries of a queue. An entry that is edited or decided by someone else drops out,
 * so a decision never covers a version that the reviewer did not select.
 */
export function useSelection(entries: ApprovalEntry[]) {
  const { t } = useTranslation();
  const [storedTargets, setStoredTargets] = useState<ReviewTarget[] | null>(null);
  const currentTargets = entries.map(buildReviewTarget);
  const targets = currentTargets.filter(({ approvalId, version }) =>
    storedTargets?.some((stored) => stored.approvalId === approvalId && stored.version === version),
  );
  const isSelected = (entry: ApprovalEntry) =>
    targets.some(({ approvalId }) => approvalId === entry.id);

  const isActive = storedTargets !== null;
  const endSelection = () => setStoredTargets(null);
  useBackButton(isActive, endSelection);

  function toggleEntry(entry: ApprovalEntry): void {
    void Haptics.selectionAsync();
    if (isSelected(entry)) {
      setStoredTargets(targets.filter(({ approvalId }) => approvalId !== entry.id));
    } else if (targets.length < MAX_SELECTION_COUNT) {
      setStoredTargets([...targets, buildReviewTarget(entry)]);
    } else {
      showSnackbar(t("errors.too_many", { limit: MAX_SELECTION_COUNT }));
    }
  }

  return {
    isActive,
    targets,
    isSelected,
    toggleEntry,
    startSelection: () => setStoredTargets([]),
    endSelection,
    selectAll: () => setStoredTargets(currentTargets.slice(0, MAX_SELECTION_COUNT)),
  };
}
