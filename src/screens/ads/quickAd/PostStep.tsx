import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePromotablePosts } from "../../../api/ads";
import type { PromotablePost } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { CaptionEditor } from "../../../components/CaptionEditor";
import { Card } from "../../../components/Card";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import { MediaField } from "../../../components/MediaField";
import { Notice } from "../../../components/Notice";
import { PagedList } from "../../../components/PagedList";
import { ScreenScrollView } from "../../../components/Screen";
import { Thumbnail } from "../../../components/Thumbnail";
import { Touchable } from "../../../components/Touchable";
import { colors, spacing } from "../../../constants/theme";
import type { ImportProps } from "../../../hooks/usePendingImport";
import { describeFieldError } from "../QuoteSummary";
import { FEED_TARGET, type StepProps } from "./formValues";

function PostSummary({ post }: { post: PromotablePost }): ReactElement {
  const { t } = useTranslation();
  const body = post.text.split("\n").slice(1).join(" ").trim();
  return (
    <>
      <Thumbnail uri={post.media.thumbnailUrl} />
      <Column fill>
        <AppText variant="label" numberOfLines={2}>
          {post.title || t("common.untitled")}
        </AppText>
        {body !== "" && (
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {body}
          </AppText>
        )}
      </Column>
    </>
  );
}

interface Props extends StepProps {
  importProps: ImportProps;
}

export function PostStep({ values, onChange, quote, importProps }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePromotablePosts();
  const textError = describeFieldError(quote, "text");
  const sourceChips = (
    <ChipGroup>
      {(["post", "media"] as const).map((source) => (
        <Chip
          key={source}
          label={t(`ads.quickAd.sources.${source}`)}
          isSelected={values.source === source}
          onPress={() => onChange({ source })}
        />
      ))}
    </ChipGroup>
  );

  if (values.source === "media") {
    return (
      <ScreenScrollView>
        {sourceChips}
        <MediaField
          {...FEED_TARGET}
          {...importProps}
          maxCount={1}
          value={values.attachments}
          onChange={(attachments) => onChange({ attachments })}
        />
        <CaptionEditor
          {...FEED_TARGET}
          label={t("ads.quickAd.text")}
          error={textError}
          defaultValue={values.text}
          onChange={(text) => onChange({ text })}
        />
      </ScreenScrollView>
    );
  }

  function renderPost(post: PromotablePost): ReactElement {
    const isSelected = post.id === values.post?.id;
    return (
      <Card isFlush>
        <Touchable role="radio" aria-checked={isSelected} onPress={() => onChange({ post })}>
          <Row gap="md" style={styles.post}>
            <PostSummary post={post} />
            <Icon
              name={isSelected ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              color={isSelected ? colors.primary : colors.disabledText}
            />
          </Row>
        </Touchable>
        {isSelected && textError !== undefined && <Notice message={textError} />}
      </Card>
    );
  }

  return (
    <PagedList
      query={query}
      header={sourceChips}
      renderItem={renderPost}
      empty={{
        icon: "images-outline",
        title: t("ads.quickAd.noPostsTitle"),
        message: t("ads.quickAd.noPostsMessage"),
        action: {
          label: t("ads.quickAd.useNewMedia"),
          onPress: () => onChange({ source: "media" }),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({ post: { padding: spacing.md } });
