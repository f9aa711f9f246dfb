import type { StackScreens } from "../../navigation/routes";

export type ComposerRoutes = {
  Composer: { contentId?: string } | undefined;
  Drafts: undefined;
};

export const composerScreens: Partial<StackScreens<ComposerRoutes>> = {};
