import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ApprovalEntry } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { CaptionText } from "../../components/CaptionText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { joinBannedWords } from "../../components/review/BrandCheckRow";
import { Thumbnail } from "../../components/Thumbnail";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { EntryHeading } from "./EntryHeading";
import { getSubjectPreview } from "./subjects";

const THUMBNAIL_SIZE = 72;

interface Props {
  entry: ApprovalEntry;
  isSelected: boolean;
  onToggle(): void;
}

/** The compact form of a pending entry, so that several fit on the screen while selecting. */
export function SelectableRow({ entry, isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { ad, bannedWords } = entry;
  const { text, media } = getSubjectPreview(entry);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={isSelected && styles.selected}>
        <Row>
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            color={isSelected ? colors.primary : colors.disabledText}
          />
          <EntryHeading entry={entry} />
        </Row>
        <Row gap="xs" style={styles.thumbnails}>
          {media.map((file, index) => (
            <Thumbnail key={index} uri={file.thumbnailUrl} size={THUMBNAIL_SIZE} />
          ))}
          <Column fill gap="xs" style={styles.text}>
            {!!text && <CaptionText text={text} highlights={bannedWords} numberOfLines={3} />}
            {ad && (
              <AppText variant="label">
                {formatMoney(ad.requestedTotalBudget ?? ad.totalBudget)}
              </AppText>
            )}
            {bannedWords.length > 0 && (
              <AppText variant="captionStrong" color={colors.error}>
                {t("approvals.bannedWords", { words: joinBannedWords(bannedWords) })}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  thumbnails: { flexWrap: "wrap" },
  text: { minWidth: 160, paddingLeft: spacing.sm },
});
