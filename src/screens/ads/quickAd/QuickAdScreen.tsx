import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQuickAdSetup } from "../../../api/ads";
import type { AdBlocker } from "../../../api/generated";
import { EmptyState } from "../../../components/EmptyState";
import { StackHeader } from "../../../components/Header";
import { QueryView } from "../../../components/QueryView";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { QuickAdForm } from "./QuickAdForm";

function BlockerState({ blocker }: { blocker: AdBlocker }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSuspended = blocker === "ads_suspended";
  const action = {
    label: t(blocker === "ad_account_missing" ? "ads.connect" : "ads.reconnect"),
    onPress: () => navigation.navigate("ConnectAccounts"),
  };
  return (
    <EmptyState
      icon={isSuspended ? "pause-circle-outline" : "link-outline"}
      title={t(`ads.quickAd.blockers.${blocker}`)}
      message={t(`ads.errors.${blocker}`)}
      action={isSuspended ? undefined : action}
    />
  );
}

export function QuickAdScreen({ route }: ScreenProps<"QuickAd">): ReactElement {
  const { t } = useTranslation();
  const query = useQuickAdSetup(route.params);
  // A blocker that arises later must not discard the form. Submitting reports it.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (query.data?.blocker === null && !isFormOpen) {
    setIsFormOpen(true);
  }

  if (query.data && isFormOpen) {
    return <QuickAdForm setup={query.data} />;
  }
  return (
    <Screen header={<StackHeader isModal title={t("ads.quickAd.title")} />}>
      <ScreenScrollView>
        <QueryView query={query}>
          {({ blocker }) => blocker && <BlockerState blocker={blocker} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
