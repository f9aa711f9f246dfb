import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useResolvePublication } from "../../api/content";
import type { ContentDetail, ContentPublication, Resolution } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline } from "../../stores/connection";
import { requestConfirmation, showSnackbar } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { describePublicationFailure } from "../../utils/publicationFailures";

interface Props {
  item: ContentDetail;
  publication: ContentPublication;
}

export function PublicationFailure({ item, publication }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDealer = useProfile().dealer !== null;
  const { failureCode: code, replacementId } = publication;
  return (
    <>
      <AppText isSecondary>{describePublicationFailure(t, publication)}</AppText>
      {isDealer && code === "could_not_confirm" && (
        <ResolutionButtons item={item} publication={publication} />
      )}
      {replacementId && (
        <>
          <AppText isSecondary>{t("content.publication.replaced")}</AppText>
          <Button
            variant="text"
            label={t("content.publication.openReplacement")}
            onPress={() => navigation.push("ContentDetail", { contentId: replacementId })}
            style={styles.link}
          />
        </>
      )}
      {isDealer && code === "account_not_connected" && (
        <Button
          variant="text"
          label={t("accounts.reconnect")}
          onPress={() => navigation.navigate("ConnectAccounts")}
          style={styles.link}
        />
      )}
    </>
  );
}

/** Only the user, by looking at the account, can tell whether an unconfirmed post was published. */
function ResolutionButtons({ item, publication: { platform } }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resolve = useResolvePublication();

  async function sendResolution(resolution: Resolution): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`content.resolution.${resolution}.title`),
      message: t(`content.resolution.${resolution}.message`, {
        platform: t(`common.platforms.${platform}`),
      }),
      confirmLabel: t(`content.resolution.${resolution}.confirm`),
    });
    if (isConfirmed) {
      resolve.mutate(
        { path: { content_id: item.id }, body: { version: item.version, platform, resolution } },
        {
          onSuccess: () =>
            showSnackbar(t(resolution === "live" ? "common.saved" : "content.done.publishing")),
        },
      );
    }
  }

  return (
    <Column gap="sm" style={styles.resolutions}>
      {(["live", "publish_again"] as const).map((resolution) => (
        <Button
          key={resolution}
          variant="secondary"
          label={t(`content.resolution.${resolution}.label`)}
          disabled={!isOnline || resolve.isPending}
          onPress={() => sendResolution(resolution)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", marginVertical: -spacing.sm },
  resolutions: { marginTop: spacing.xs },
});
