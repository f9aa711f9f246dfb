import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AdObjective } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Field } from "../../../components/Field";
import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Layout";
import { Touchable } from "../../../components/Touchable";
import { colors, radii, shadows, spacing } from "../../../constants/theme";

const OBJECTIVES: { objective: AdObjective; icon: IconName }[] = [
  { objective: "traffic", icon: "open-outline" },
  { objective: "engagement", icon: "heart-outline" },
  { objective: "leads", icon: "person-add-outline" },
];

interface Props {
  value: AdObjective;
  onChange(objective: AdObjective): void;
}

export function ObjectiveField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t("ads.settings.objective")} hint={t(`ads.objectiveHints.${value}`)}>
      <Row role="radiogroup" align="stretch" style={styles.group}>
        {OBJECTIVES.map(({ objective, icon }) => {
          const isSelected = objective === value;
          const color = isSelected ? colors.primary : colors.text;
          return (
            <Touchable
              key={objective}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(objective)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText variant="label" color={color} isCentered>
                {t(`ads.objectives.${objective}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
