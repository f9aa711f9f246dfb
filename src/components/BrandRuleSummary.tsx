import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BrandRuleDetail } from "../api/generated";
import { radii, spacing, tones } from "../constants/theme";
import { AppText } from "./AppText";
import { IconCircle } from "./Icon";
import { Column, Row } from "./Layout";

export function BannedWordList({ words }: { words: string[] }): ReactElement {
  return (
    <Row gap="xs" style={styles.words}>
      {words.map((word) => (
        <AppText key={word} variant="captionStrong" color={tones.error.color} style={styles.word}>
          {word}
        </AppText>
      ))}
    </Row>
  );
}

export function BrandRuleSummary({ rule }: { rule: BrandRuleDetail }): ReactElement {
  const hasWords = rule.bannedWords.length > 0;
  return (
    <Row gap="md" align="flex-start">
      <IconCircle
        name={hasWords ? "ban-outline" : "shield-checkmark-outline"}
        tone={hasWords ? "brand" : "info"}
      />
      <Column fill gap="sm">
        <AppText variant="label">{rule.text}</AppText>
        {hasWords && <BannedWordList words={rule.bannedWords} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexWrap: "wrap" },
  word: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.error.background,
  },
});
