import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError, parseApiError } from "../../api/errors";
import type {
  AdAccountOption,
  DealerAccounts,
  LoginOptions,
  PageOption,
} from "../../api/generated";
import { useSelectSocialAccounts } from "../../api/socialAccounts";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/Header";
import { MenuGroup, SwitchRow } from "../../components/Menu";
import { Notice } from "../../components/Notice";
import { OfflineHint } from "../../components/OfflineHint";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { colors } from "../../constants/theme";
import { useIsOnline } from "../../stores/connection";
import { showSnackbar } from "../../stores/feedback";
import { useProfile } from "../../stores/session";
import { PermissionNotice } from "./PermissionNotice";
import { SearchableSelect, type SelectOption } from "./SearchableSelect";

const NO_AD_ACCOUNT_ID = "none";

interface Props {
  options: LoginOptions;
  current: DealerAccounts | undefined;
  onRestart(): void;
  onDone(): void;
}

/** The account that is connected now, or else the only one that can be selected. */
function findDefaultId(options: SelectOption[], currentId: string | undefined): string | undefined {
  const ids = options.filter(({ disabled }) => !disabled).map(({ id }) => id);
  return ids.length === 1 ? ids[0] : ids.find((id) => id === currentId);
}

export function AccountSelection({ options, current, onRestart, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currency } = useProfile().organization;
  const selection = useSelectSocialAccounts();

  function describePage({ id, name, canPublish, instagramUsername }: PageOption): SelectOption {
    const instagram = instagramUsername
      ? `@${instagramUsername}`
      : t("accounts.select.noInstagram");
    const description = canPublish ? instagram : t("accounts.errors.page_not_publishable");
    return { id, label: name, description, disabled: !canPublish };
  }

  function describeAdAccount(account: AdAccountOption): SelectOption {
    const option = { id: account.id, label: account.name };
    if (!account.isActive) {
      return { ...option, disabled: true, description: t("accounts.errors.ad_account_inactive") };
    }
    if (account.currency !== currency) {
      const params = { currency: account.currency, expected: currency };
      const description = t("accounts.errors.ad_account_currency_mismatch", params);
      return { ...option, disabled: true, description };
    }
    return { ...option, description: `${account.currency} · ${account.id}` };
  }

  const pages = options.pages.map(describePage);
  const adAccounts = options.adAccounts.map(describeAdAccount);
  const currentPage = current?.accounts.find(({ platform }) => platform === "facebook");
  const [pageId, setPageId] = useState(findDefaultId(pages, currentPage?.externalId));
  const [adAccountId, setAdAccountId] = useState(
    options.requiredAdAccount?.id ??
      findDefaultId(adAccounts, current?.adAccount?.id) ??
      NO_AD_ACCOUNT_ID,
  );
  const [includesInstagram, setIncludesInstagram] = useState(true);
  const page = options.pages.find(({ id }) => id === pageId);

  function submitSelection(): void {
    const body = {
      loginId: options.loginId,
      pageId: pageId ?? "",
      includesInstagram,
      adAccountId: adAccountId === NO_AD_ACCOUNT_ID ? null : adAccountId,
    };
    const onSuccess = () => {
      showSnackbar(t("accounts.select.done"));
      onDone();
    };
    selection.mutate({ body }, { onSuccess });
  }

  const header = <StackHeader title={t("accounts.select.title")} />;
  const restart = { label: t("accounts.logInAgain"), onPress: onRestart };
  if (pages.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <PermissionNotice features={options.unavailableFeatures} />
          <EmptyState
            icon="flag-outline"
            title={t("accounts.select.noPagesTitle")}
            message={t("accounts.select.noPagesMessage")}
            action={{ ...restart, disabled: !isOnline }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const isLoginExpired = parseApiError(selection.error).code === "meta_login_expired";
  const footer = (
    <>
      <OfflineHint />
      {selection.isError && (
        <Notice
          message={describeError(selection.error)}
          action={isLoginExpired ? restart : undefined}
        />
      )}
      <Button
        label={t("accounts.select.submit")}
        disabled={!page || !isOnline}
        isLoading={selection.isPending}
        onPress={submitSelection}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <AppText isSecondary>{t("accounts.select.introduction")}</AppText>
        <PermissionNotice features={options.unavailableFeatures} action={restart} />
        <SearchableSelect
          label={t("accounts.page")}
          hint={page && !page.instagramUsername ? t("accounts.instagramHint") : undefined}
          options={pages}
          value={pageId}
          onChange={setPageId}
        />
        {!!page?.instagramUsername && (
          <MenuGroup>
            <SwitchRow
              icon="logo-instagram"
              iconColor={colors.instagram}
              label={`@${page.instagramUsername}`}
              description={t("accounts.select.includeInstagram")}
              value={includesInstagram}
              onChange={setIncludesInstagram}
            />
          </MenuGroup>
        )}
        {options.requiredAdAccount ? (
          <Notice
            tone="info"
            title={`${t("accounts.adAccount")}: ${options.requiredAdAccount.name}`}
            message={t("accounts.select.adAccountKept")}
          />
        ) : (
          <SearchableSelect
            label={t("accounts.adAccount")}
            hint={t("accounts.select.adAccountHint", { currency })}
            options={[
              { id: NO_AD_ACCOUNT_ID, label: t("accounts.select.noAdAccount") },
              ...adAccounts,
            ]}
            value={adAccountId}
            onChange={setAdAccountId}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
