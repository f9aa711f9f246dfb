import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { useLiveUpdates } from "../api/liveUpdates";
import { useProfileSync } from "../api/profile";
import { createQueryClient } from "../api/queryClient";
import { QueryProvider } from "../api/QueryProvider";
import { i18n } from "../i18n";
import { PasskeyOffer } from "../screens/auth/PasskeyOffer";
import { DraftSync } from "../screens/composer/DraftSync";
import { NotificationListener } from "../screens/inbox/NotificationListener";
import { SessionContext, useProfile, useSessionStore } from "../stores/session";
import { RootNavigator, SignedOutNavigator } from "./RootNavigator";

export function SessionGate(): ReactElement {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    return <SignedOutApp />;
  }
  return (
    <SessionContext value={session}>
      <QueryProvider key={session.profile.id} userId={session.profile.id}>
        <SignedInApp />
      </QueryProvider>
    </SessionContext>
  );
}

function SignedOutApp(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignedOutNavigator />
    </QueryClientProvider>
  );
}

function SignedInApp(): ReactElement {
  const { language, role, dealer } = useProfile();
  useProfileSync();
  useLiveUpdates();
  useEffect(() => void i18n.changeLanguage(language), [language]);
  return (
    // A changed role or dealer closes the screens of the previous one.
    <RootNavigator key={`${role}:${dealer?.id}`}>
      <DraftSync />
      <NotificationListener />
      <PasskeyOffer />
    </RootNavigator>
  );
}
