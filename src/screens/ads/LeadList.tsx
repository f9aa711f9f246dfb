import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import type { AdLead } from "../../api/generated";
import { useLeads, useUpdateLead } from "../../api/leads";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Divider, Row } from "../../components/Layout";
import { OfflineHint } from "../../components/OfflineHint";
import { PagedList } from "../../components/PagedList";
import { StatusBadge } from "../../components/StatusBadge";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../stores/connection";
import { showSnackbar } from "../../stores/feedback";

/** Anyone can fill in a lead form, so its values must not add parts to the URL. */
const buildPhoneUrl = (phone: string) => `tel:${phone.replace(/[^\d+]/g, "")}`;
const buildMailUrl = (email: string) => `mailto:${encodeURIComponent(email).replace("%40", "@")}`;

function LeadCard({ lead }: { lead: AdLead }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const isOnline = useIsOnline();
  const update = useUpdateLead();
  const { phone, email } = lead;
  const name = lead.fullName || t("ads.leads.unnamed");
  const isContacted = lead.contactedAt !== null;

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showSnackbar(t("ads.leads.noApp"), { isError: true }));
  }

  return (
    <Card isFlush>
      <Column gap="sm" style={styles.body}>
        <Row gap="md">
          <Avatar name={name} />
          <Column fill>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="caption" isSecondary>
              {formatAge(lead.submittedAt)}
            </AppText>
          </Column>
          {!isContacted && <StatusBadge label={t("ads.leads.new")} tone="brand" />}
        </Row>
        <Column>
          {[phone, email].filter(Boolean).map((value) => (
            <AppText key={value} selectable>
              {value}
            </AppText>
          ))}
        </Column>
      </Column>
      <View style={styles.actions}>
        <Divider />
        <Row gap="xs">
          <Button
            variant="text"
            icon={isContacted ? "checkmark-circle" : "ellipse-outline"}
            label={t(isContacted ? "ads.leads.contacted" : "ads.leads.markContacted")}
            disabled={!isOnline}
            isLoading={update.isPending}
            onPress={() =>
              update.mutate({ path: { lead_id: lead.id }, body: { isContacted: !isContacted } })
            }
            style={styles.toggle}
          />
          {!!email && (
            <IconButton
              icon="mail-outline"
              color={colors.primary}
              label={t("ads.leads.email", { name })}
              onPress={() => openUrl(buildMailUrl(email))}
            />
          )}
          {!!phone && (
            <IconButton
              icon="call-outline"
              color={colors.primary}
              label={t("ads.leads.call", { name })}
              onPress={() => openUrl(buildPhoneUrl(phone))}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

export function LeadList({ adId }: { adId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useLeads(adId);
  const firstPage = query.data?.pages[0];
  return (
    <PagedList
      query={query}
      header={
        !!firstPage?.items.length && (
          <>
            <AppText variant="caption" isSecondary>
              {t("ads.leads.retention", { dayCount: firstPage.retentionDayCount })}
            </AppText>
            <OfflineHint />
          </>
        )
      }
      renderItem={(lead) => <LeadCard key={lead.id} lead={lead} />}
      empty={{
        icon: "person-add-outline",
        title: t("ads.leads.emptyTitle"),
        message: t("ads.leads.emptyMessage"),
      }}
    />
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  actions: { paddingHorizontal: spacing.md },
  toggle: { flex: 1, justifyContent: "flex-start" },
});
