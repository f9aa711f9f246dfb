import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Chip, ChipGroup } from "../../../components/Chip";
import { DateTimeField } from "../../../components/DateTimeField";
import { DealerPickerSheet } from "../../../components/DealerPickerSheet";
import { Field } from "../../../components/Field";
import { LocalTimeFields } from "../../../components/LocalTimeFields";
import { MenuGroup, MenuRow, OptionRow, SwitchRow } from "../../../components/Menu";
import { useToday } from "../../../hooks/useToday";
import { useProfile } from "../../../stores/session";
import { shiftDate } from "../../../utils/dates";
import { toggleValue } from "../../../utils/toggleValue";
import { describeFieldError, type StepProps } from "./formValues";

const DEFAULT_OFFER_DAYS = 14;
const DISTRIBUTIONS = [
  { distribution: "offer", icon: "gift-outline" },
  { distribution: "schedule", icon: "calendar-outline" },
] as const;

export function AudienceStep(props: StepProps): ReactElement {
  const { values, errors, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <AudienceField {...props} />
      <Field label={t("brandPosts.form.distribution")}>
        <MenuGroup>
          {DISTRIBUTIONS.map(({ distribution, icon }) => (
            <OptionRow
              key={distribution}
              icon={icon}
              label={t(`brandPosts.form.${distribution}.label`)}
              description={t(`brandPosts.form.${distribution}.description`)}
              isSelected={values.distribution === distribution}
              onPress={() => onChange({ distribution })}
            />
          ))}
        </MenuGroup>
      </Field>
      {values.distribution === "offer" ? (
        <ExpiryField {...props} />
      ) : (
        <Field
          hint={t("composer.schedule.eachTimezone")}
          error={describeFieldError(errors, "scheduledLocalTime")}
        >
          <LocalTimeFields
            value={values.scheduledLocalTime}
            onChange={(scheduledLocalTime) => onChange({ scheduledLocalTime })}
          />
        </Field>
      )}
    </>
  );
}

function AudienceField({ values, errors, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { regions } = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { regionIds, dealerIds } = values;
  const hasAllRegions = regions.every(({ id }) => regionIds.includes(id));
  const closePicker = () => setIsPickerOpen(false);
  return (
    <Field label={t("brandPosts.form.audience")} error={describeFieldError(errors, "audience")}>
      <ChipGroup>
        {regions.length > 1 && (
          <Chip
            label={t("common.region.all")}
            isSelected={hasAllRegions}
            onPress={() =>
              onChange({ regionIds: hasAllRegions ? [] : regions.map(({ id }) => id) })
            }
          />
        )}
        {regions.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={regionIds.includes(id)}
            onPress={() => onChange({ regionIds: toggleValue(regionIds, id) })}
          />
        ))}
      </ChipGroup>
      {!hasAllRegions && (
        <MenuGroup>
          <MenuRow
            icon="storefront-outline"
            label={t("brandPosts.form.addDealers")}
            value={
              dealerIds.length > 0
                ? t("brandPosts.dealerCount", { count: dealerIds.length })
                : undefined
            }
            onPress={() => setIsPickerOpen(true)}
          />
        </MenuGroup>
      )}
      <DealerPickerSheet
        isMultiple
        isOpen={isPickerOpen}
        selectedIds={dealerIds}
        onSelect={({ id }) => onChange({ dealerIds: toggleValue(dealerIds, id) })}
        onClose={closePicker}
        footer={<Button label={t("common.done")} onPress={closePicker} />}
      />
    </Field>
  );
}

function ExpiryField({ values: { expiresOn }, errors, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <MenuGroup>
        <SwitchRow
          icon="hourglass-outline"
          label={t("brandPosts.form.hasExpiry")}
          value={expiresOn !== null}
          onChange={(hasExpiry) =>
            onChange({ expiresOn: hasExpiry ? shiftDate(today, DEFAULT_OFFER_DAYS) : null })
          }
        />
      </MenuGroup>
      {expiresOn !== null && (
        <DateTimeField
          mode="date"
          label={t("brandPosts.form.expiry")}
          error={describeFieldError(errors, "expiresOn")}
          value={expiresOn}
          minimumDate={today}
          onChange={(date) => onChange({ expiresOn: date })}
        />
      )}
    </>
  );
}
