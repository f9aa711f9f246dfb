import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatAgeRange } from "../../../components/AdReviewDetails";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Layout";
import { MenuGroup, SwitchRow } from "../../../components/Menu";
import { Notice } from "../../../components/Notice";
import { ScreenScrollView } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { colors, spacing } from "../../../constants/theme";
import { useServices } from "../../../services/AppServices";
import { useProfile } from "../../../stores/session";
import { describeFieldError } from "../QuoteSummary";
import { AudienceEstimateCard } from "./AudienceEstimateCard";
import type { StepProps } from "./formValues";
import { ObjectiveField } from "./ObjectiveField";
import { Slider } from "./Slider";

const MAP_HEIGHT = 150;
const MAX_URL_LENGTH = 1000;
const URL_FIELDS = {
  traffic: "destinationUrl",
  engagement: null,
  leads: "privacyPolicyUrl",
} as const;

function SliderSection(props: { label: string; value: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <AppText variant="label" style={styles.label}>
          {props.label}
        </AppText>
        <AppText variant="label" color={colors.primary}>
          {props.value}
        </AppText>
      </Row>
      {props.children}
    </View>
  );
}

export function AudienceStep({ values, onChange, limits, quote }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { LocationMap } = useServices();
  const { dealer } = useProfile();
  const { radiusKm, ageMin, ageMax, isFinancingOffer } = values;
  const urlField = URL_FIELDS[values.objective];
  const radiusText = t("ads.audience.kilometers", { radius: radiusKm });
  const minRadiusKm = isFinancingOffer ? limits.minFinancingRadiusKm : limits.minRadiusKm;
  const financingError = describeFieldError(quote, "isFinancingOffer");

  function switchFinancing(isOn: boolean): void {
    const requiredAudience = {
      ageMin: limits.minAge,
      ageMax: limits.maxAge,
      radiusKm: Math.max(radiusKm, limits.minFinancingRadiusKm),
    };
    onChange({ isFinancingOffer: isOn, ...(isOn && requiredAudience) });
  }

  return (
    <ScreenScrollView>
      <ObjectiveField value={values.objective} onChange={(objective) => onChange({ objective })} />
      {urlField && (
        <TextField
          label={t(`ads.audience.${urlField}`)}
          error={describeFieldError(quote, urlField)}
          icon="link-outline"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_URL_LENGTH}
          value={values[urlField]}
          onChangeText={(text) => onChange({ [urlField]: text })}
        />
      )}
      <Card isFlush>
        {dealer && (
          <LocationMap
            latitude={dealer.latitude}
            longitude={dealer.longitude}
            radiusKm={radiusKm}
            height={MAP_HEIGHT}
          />
        )}
        <SliderSection label={t("ads.audience.distance")} value={radiusText}>
          <Slider
            minimum={limits.minRadiusKm}
            maximum={limits.maxRadiusKm}
            thumbs={[{ label: t("ads.audience.distance"), value: radiusKm, text: radiusText }]}
            onChange={(value) => onChange({ radiusKm: Math.max(value, minRadiusKm) })}
          />
        </SliderSection>
      </Card>
      <Card isFlush>
        <SliderSection label={t("ads.audience.age")} value={formatAgeRange(ageMin, ageMax)}>
          <Slider
            minimum={limits.minAge}
            maximum={limits.maxAge}
            disabled={isFinancingOffer}
            thumbs={[
              { label: t("ads.audience.youngest"), value: ageMin, text: String(ageMin) },
              { label: t("ads.audience.oldest"), value: ageMax, text: String(ageMax) },
            ]}
            onChange={(value, index) =>
              onChange(index === 0 ? { ageMin: value } : { ageMax: value })
            }
          />
        </SliderSection>
      </Card>
      <AudienceEstimateCard values={values} />
      <MenuGroup>
        <SwitchRow
          label={t("ads.settings.financingOffer")}
          description={t("ads.audience.financingHint", { radius: limits.minFinancingRadiusKm })}
          value={isFinancingOffer}
          onChange={switchFinancing}
        />
      </MenuGroup>
      {financingError !== undefined && <Notice message={financingError} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  label: { flex: 1 },
});
