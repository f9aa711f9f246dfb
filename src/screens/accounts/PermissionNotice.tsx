import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MetaFeature } from "../../api/generated";
import { Notice } from "../../components/Notice";

interface Props {
  features: MetaFeature[];
  action?: { label: string; onPress(): void };
}

/** Names what will not work because the user declined permissions on Facebook. */
export function PermissionNotice({ features, action }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (features.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t("accounts.declinedPermissions")}
      message={features.map((feature) => `• ${t(`accounts.features.${feature}`)}`).join("\n")}
      action={action}
    />
  );
}
