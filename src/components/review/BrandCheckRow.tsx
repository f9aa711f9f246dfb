import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { BannedWordMatch } from "../../api/generated";
import { colors, spacing } from "../../constants/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row } from "../Layout";

interface Props {
  matches: BannedWordMatch[];
  onOpenRules(): void;
}

export function joinBannedWords(matches: BannedWordMatch[]): string {
  return [...new Set(matches.map((match) => match.bannedWord))].join(", ");
}

export function BrandCheckRow({ matches, onOpenRules }: Props): ReactElement {
  const { t } = useTranslation();
  const words = joinBannedWords(matches);
  return (
    <Row gap="xs">
      <Icon
        name={words ? "alert-circle" : "shield-checkmark"}
        size={16}
        color={words ? colors.error : colors.success}
      />
      <AppText
        variant="caption"
        color={words ? colors.error : colors.secondaryText}
        style={styles.result}
      >
        {words ? t("approvals.bannedWords", { words }) : t("approvals.noBannedWords")}
      </AppText>
      <Button
        variant="text"
        label={t("brandRules.title")}
        onPress={onOpenRules}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ result: { flex: 1 }, action: { marginVertical: -spacing.sm } });
