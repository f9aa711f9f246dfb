import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { BrandPostSummary } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Layout";
import { PlatformIcons } from "../../components/PlatformIcons";
import { useFormat } from "../../hooks/useFormat";
import { extractTime } from "../../utils/dates";

interface Props {
  post: Pick<BrandPostSummary, "format" | "platforms" | "localTime" | "expiresOn">;
}

/** The platforms, the format, and the scheduled time or the expiry, on one line. */
export function PostFacts({
  post: { format, platforms, localTime, expiresOn },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const facts = [
    t(`common.formats.${format}`),
    localTime && `${formatDate(localTime)} ${extractTime(localTime)}`,
    expiresOn && t("brandPosts.until", { date: formatDate(expiresOn) }),
  ];
  return (
    <Row gap="xs">
      <PlatformIcons platforms={platforms} />
      <AppText variant="caption" isSecondary style={styles.text}>
        {facts.filter(Boolean).join(" · ")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
