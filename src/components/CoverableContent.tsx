import type { ReactElement, ReactNode } from "react";
import { useIsScreenCovered } from "../stores/feedback";
import { Column } from "./Layout";

/** Hides its children from TalkBack while a sheet or dialog is open. VoiceOver needs no help. */
export function CoverableContent({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useIsScreenCovered();
  return (
    <Column
      fill
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
    >
      {children}
    </Column>
  );
}
