import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAuditEntries } from "../../../api/admin";
import type { AuditAction, AuditCategory, AuditLogEntry } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconCircle, type IconName } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import type { Tone } from "../../../constants/theme";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useFormat } from "../../../hooks/useFormat";
import { extractDate, extractTime, toPhoneTime } from "../../../utils/dates";
import { SearchableListScreen } from "../lists/SearchableListScreen";
import { ValueChanges } from "../ValueChanges";

const CATEGORIES: AuditCategory[] = ["network", "users", "caps", "approvals", "brand"];

const ACTION_ICONS: Record<AuditAction, [IconName, Tone]> = {
  organization_created: ["business-outline", "success"],
  region_created: ["map-outline", "success"],
  region_updated: ["map-outline", "info"],
  region_deleted: ["trash-outline", "neutral"],
  dealer_created: ["storefront-outline", "success"],
  dealer_updated: ["storefront-outline", "info"],
  dealer_deleted: ["trash-outline", "neutral"],
  dealer_archived: ["archive-outline", "neutral"],
  user_created: ["person-add-outline", "success"],
  user_updated: ["person-outline", "info"],
  user_deleted: ["person-remove-outline", "neutral"],
  import_applied: ["cloud-upload-outline", "progress"],
  brand_rule_created: ["shield-checkmark-outline", "success"],
  brand_rule_updated: ["shield-checkmark-outline", "info"],
  brand_rule_deleted: ["trash-outline", "neutral"],
  cap_changed: ["wallet-outline", "warning"],
  content_approved: ["checkmark-circle-outline", "success"],
  content_rejected: ["close-circle-outline", "error"],
  ad_approved: ["checkmark-circle-outline", "success"],
  ad_rejected: ["close-circle-outline", "error"],
  publishing_suspended: ["pause-circle-outline", "error"],
  publishing_resumed: ["play-circle-outline", "success"],
};

const getEntryDate = (entry: AuditLogEntry) => extractDate(toPhoneTime(entry.createdAt));

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState<AuditCategory>();
  const query = useAuditEntries(useDebouncedValue(search), category);
  return (
    <SearchableListScreen
      title={t("admin.audit.title")}
      search={{ label: t("admin.audit.search"), value: search, onChangeText: setSearch }}
      filter={{
        options: CATEGORIES.map((value) => ({
          value,
          label: t(`admin.audit.categories.${value}`),
        })),
        value: category,
        onChange: setCategory,
      }}
      query={query}
      renderItem={(entry, previousEntry) => (
        <Column gap="sm">
          {(!previousEntry || getEntryDate(previousEntry) !== getEntryDate(entry)) && (
            <AppText role="heading" variant="label" isSecondary>
              {formatDate(getEntryDate(entry), "medium")}
            </AppText>
          )}
          <EntryCard entry={entry} />
        </Column>
      )}
      empty={{
        icon: "time-outline",
        title: t("admin.audit.emptyTitle"),
        message: t("admin.audit.emptyMessage"),
      }}
    />
  );
}

function EntryCard({ entry }: { entry: AuditLogEntry }): ReactElement {
  const { t } = useTranslation();
  const [icon, tone] = ACTION_ICONS[entry.action];
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name={icon} tone={tone} />
        <Column fill gap="xs">
          <AppText variant="label">{t(`admin.audit.actions.${entry.action}`)}</AppText>
          <AppText numberOfLines={3}>{entry.subjectName || t("common.untitled")}</AppText>
          <ValueChanges values={entry.values} previousValues={entry.previousValues} />
          <AppText variant="caption" isSecondary>
            {entry.actorName} · {extractTime(toPhoneTime(entry.createdAt))}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
