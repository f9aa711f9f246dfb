import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Ad } from "../../api/generated";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/routes";
import { useProfile } from "../../stores/session";
import { AdActions, listActions } from "./AdActions";
import { AdFigures } from "./AdFigures";
import { AdHeading } from "./AdHeading";
import { describeAdNotices } from "./adNotices";

export function AdCard({ ad, onEditBudget }: { ad: Ad; onEditBudget(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = listActions(ad, useProfile().role);
  const notice = describeAdNotices(t, ad).find(({ isInList }) => isInList);
  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigation.navigate("AdDetail", { adId: ad.id })}
        style={styles.body}
      >
        <AdHeading ad={ad} />
        <AdFigures ad={ad} />
        {notice && <Notice tone={notice.tone} message={notice.title} />}
      </Touchable>
      {actions.length > 0 && (
        <View style={styles.actions}>
          <Divider />
          <AdActions ad={ad} actions={actions} variant="text" onEditBudget={onEditBudget} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md, gap: spacing.md },
  actions: { paddingHorizontal: spacing.md },
});
