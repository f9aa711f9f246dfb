import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Platform, SocialAccountSummary } from "../api/generated";
import { colors } from "../constants/theme";
import { toggleValue } from "../utils/toggleValue";
import { Field } from "./Field";
import { MenuGroup, OptionRow } from "./Menu";

export const PLATFORMS: Platform[] = ["instagram", "facebook"];

interface Props {
  value: Platform[];
  onChange(platforms: Platform[]): void;
  /** The dealer's accounts, to name them. Headquarters has none. */
  accounts?: SocialAccountSummary[];
  error?: string;
}

export function PlatformField({ value, onChange, accounts, error }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t("composer.platforms.label")} error={error}>
      <MenuGroup>
        {PLATFORMS.map((platform) => {
          const account = accounts?.find((candidate) => candidate.platform === platform);
          const description =
            account?.status === "connected"
              ? account.displayName
              : t("composer.platforms.notConnected");
          return (
            <OptionRow
              key={platform}
              isMultiple
              icon={`logo-${platform}`}
              iconColor={colors[platform]}
              label={t(`common.platforms.${platform}`)}
              description={accounts && description}
              isSelected={value.includes(platform)}
              onPress={() => onChange(toggleValue(value, platform))}
            />
          );
        })}
      </MenuGroup>
    </Field>
  );
}
