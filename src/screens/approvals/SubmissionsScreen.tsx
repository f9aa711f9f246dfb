import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApprovals } from "../../api/approvals";
import { StackHeader } from "../../components/Header";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { StatusTabs } from "../../components/StatusTabs";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { ApprovalRow } from "./ApprovalRow";

type Tab = "pending" | "decided";

const TABS: Tab[] = ["pending", "decided"];

export function SubmissionsScreen({ route }: ScreenProps<"Submissions">): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDealer = useProfile().dealer !== null;
  const [tab, setTab] = useState<Tab>("pending");
  const query = useApprovals({ dealerId: route.params?.dealerId, decided: tab === "decided" });
  const createAction = {
    label: t("home.firstPost.action"),
    onPress: () => navigation.navigate("Composer"),
  };
  return (
    <Screen
      header={
        <>
          <StackHeader title={t(isDealer ? "settings.submissions" : "tabs.Approvals")} />
          <StatusTabs<Tab>
            tabs={TABS.map((value) => ({ value, label: t(`approvals.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      <PagedList
        key={tab}
        query={query}
        renderItem={(entry) => <ApprovalRow entry={entry} showsDealer={!isDealer} />}
        empty={{
          icon: "file-tray-outline",
          title: t(`approvals.empty.${tab}.title`),
          message: t(`approvals.empty.${tab}.message`),
          action: isDealer ? createAction : undefined,
        }}
      />
    </Screen>
  );
}
