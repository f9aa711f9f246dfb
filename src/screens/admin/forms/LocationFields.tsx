import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Column, Row } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { FormTextField } from "../../../components/TextField";
import { useServices } from "../../../services/AppServices";
import type { DealerFormState } from "./dealerSchema";
import { parseCoordinate } from "./fieldSchemas";

const COORDINATE_NAMES = ["latitude", "longitude"] as const;
// About one meter.
const COORDINATE_DECIMALS = 5;
const MAP_HEIGHT = 150;

interface Props {
  form: DealerFormState;
  /** Starts from the phone's location. */
  isNewDealer: boolean;
}

export function LocationFields({ form, isNewDealer }: Props): ReactElement {
  const { t } = useTranslation();
  const { LocationMap, locationProvider } = useServices();
  const [latitudeText, longitudeText] = useWatch({ control: form.control, name: COORDINATE_NAMES });
  const latitude = parseCoordinate(latitudeText);
  const longitude = parseCoordinate(longitudeText);
  const isOnMap =
    latitude !== null &&
    longitude !== null &&
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180;

  const { mutate: requestLocation, ...request } = useMutation({
    mutationFn: (_options: { isDefault: boolean }) => locationProvider.getCurrentLocation(),
    onSuccess: (result, { isDefault }) => {
      // A position can take seconds, and the default must not replace what was typed meanwhile.
      const hasTypedText = form.getValues(COORDINATE_NAMES).some(Boolean);
      if (result.status === "found" && !(isDefault && hasTypedText)) {
        for (const name of COORDINATE_NAMES) {
          const text = result[name].toFixed(COORDINATE_DECIMALS);
          form.setValue(name, text, { shouldDirty: !isDefault, shouldValidate: true });
        }
      }
    },
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    if (isNewDealer) {
      requestLocation({ isDefault: true });
    }
  }, [isNewDealer, requestLocation]);

  return (
    <>
      {isOnMap && (
        <Card isFlush>
          <LocationMap latitude={latitude} longitude={longitude} height={MAP_HEIGHT} />
        </Card>
      )}
      <Row gap="md" align="flex-start">
        {COORDINATE_NAMES.map((name) => (
          <Column key={name} fill>
            <FormTextField
              control={form.control}
              name={name}
              label={t(`admin.fields.${name}`)}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
            />
          </Column>
        ))}
      </Row>
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t("admin.location.useCurrent")}
        isLoading={request.isPending}
        onPress={() => requestLocation({ isDefault: false })}
      />
      {request.data?.status === "denied" && (
        <Notice
          tone="warning"
          message={t("admin.location.denied")}
          action={{ label: t("common.openSettings"), onPress: () => void Linking.openSettings() }}
        />
      )}
      {request.isError && <Notice tone="warning" message={t("admin.location.unavailable")} />}
    </>
  );
}
