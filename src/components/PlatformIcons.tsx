import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Platform } from "../api/generated";
import { colors } from "../constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { PLATFORMS } from "./PlatformField";

export function PlatformIcons({ platforms }: { platforms: Platform[] }): ReactElement {
  const { t } = useTranslation();
  const ordered = PLATFORMS.filter((platform) => platforms.includes(platform));
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={ordered.map((platform) => t(`common.platforms.${platform}`)).join(", ")}
    >
      {ordered.map((platform) => (
        <Icon key={platform} name={`logo-${platform}`} size={14} color={colors.secondaryText} />
      ))}
    </Row>
  );
}
