import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";

const DISPLAY_ORDER = ["instagram", "facebook"] as const;

export function PlatformIcons({
  platforms,
}: {
  platforms: (typeof DISPLAY_ORDER)[number][];
}): ReactElement {
  const { t } = useTranslation();
  const ordered = DISPLAY_ORDER.filter((platform) => platforms.includes(platform));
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
