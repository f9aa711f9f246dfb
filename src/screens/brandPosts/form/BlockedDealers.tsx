import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { translateErrorCode } from "../../../api/errors";
import type { BlockedDealer } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Column, Divider, Row } from "../../../components/Layout";
import { spacing, tones } from "../../../constants/theme";

const INLINE_ROW_COUNT = 3;

export function BlockedDealers({ dealers }: { dealers: BlockedDealer[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("brandPosts.review.blocked", { count: dealers.length });
  return (
    <Card>
      <Row>
        <Icon name="warning" color={tones.warning.color} />
        <AppText role="heading" variant="label" color={tones.warning.color} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {dealers.slice(0, INLINE_ROW_COUNT).map((dealer) => (
        <BlockedRow key={dealer.id} dealer={dealer} />
      ))}
      {dealers.length > INLINE_ROW_COUNT && (
        <Button variant="text" label={t("common.seeAll")} onPress={() => setIsOpen(true)} />
      )}
      <BottomSheet hasList isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <FlashList
          data={dealers}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Column style={styles.listItem}>
              <BlockedRow dealer={item} />
            </Column>
          )}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </Card>
  );
}

function BlockedRow({ dealer }: { dealer: BlockedDealer }): ReactElement {
  return (
    <Column style={styles.row}>
      <AppText variant="label">{dealer.name}</AppText>
      <AppText isSecondary>{translateErrorCode(dealer.blocker)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  row: { paddingVertical: spacing.xs },
  listItem: { paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
