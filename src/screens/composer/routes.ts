import type { StackScreens } from "../../navigation/routes";
import { ComposerScreen } from "./ComposerScreen";
import { DraftsScreen } from "./DraftsScreen";

export type ComposerRoutes = {
  Composer: { contentId?: string } | undefined;
  Drafts: undefined;
};

export const composerScreens: StackScreens<ComposerRoutes> = {
  Composer: { component: ComposerScreen, path: "compose/:contentId?", isModal: true },
  Drafts: { component: DraftsScreen, path: "drafts" },
};
