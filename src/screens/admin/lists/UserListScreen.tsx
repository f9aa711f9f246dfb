import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUsers } from "../../../api/admin";
import type { AdminUser, Role } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useAppNavigation } from "../../../navigation/routes";
import { ROLES } from "../roles";
import { RecordCard } from "./RecordCard";
import { SearchableListScreen } from "./SearchableListScreen";

const BADGE_TONES = {
  deactivated: "neutral",
  pending: "warning",
  failed: "error",
  noRegion: "warning",
} as const;

export function UserListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const [role, setRole] = useState<Role>();
  const query = useUsers(useDebouncedValue(search), role);
  return (
    <SearchableListScreen
      title={t("admin.users.title")}
      search={{ label: t("admin.users.search"), value: search, onChangeText: setSearch }}
      filter={{
        options: ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) })),
        value: role,
        onChange: setRole,
      }}
      query={query}
      renderItem={(user) => <UserCard user={user} />}
      empty={{
        icon: "people-outline",
        title: t("admin.noMatches.title"),
        message: t("admin.noMatches.message"),
      }}
      addAction={{ label: t("admin.users.add"), onPress: () => navigation.navigate("NewUser") }}
    />
  );
}

function getUserStatus(user: AdminUser): keyof typeof BADGE_TONES | null {
  if (!user.active) {
    return "deactivated";
  }
  if (user.role === "hq_manager" && user.regions.length === 0) {
    return "noRegion";
  }
  return user.invitationStatus === "sent" ? null : user.invitationStatus;
}

function UserCard({ user }: { user: AdminUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = user.dealer?.name ?? user.regions.map((region) => region.name).join(", ");
  const status = getUserStatus(user);
  return (
    <RecordCard
      leading={<Avatar name={user.name} size={40} />}
      title={user.name}
      lines={[[t(`common.roles.${user.role}`), scope].filter(Boolean).join(" · ")]}
      email={user.email}
      badge={
        status ? { label: t(`admin.users.status.${status}`), tone: BADGE_TONES[status] } : undefined
      }
      onPress={() => navigation.navigate("EditUser", { userId: user.id })}
    />
  );
}
