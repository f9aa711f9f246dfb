import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDealer, useDeleteDealer, useSaveDealer } from "../../../api/admin";
import type { AdminDealer } from "../../../api/generated";
import { Chip, ChipGroup } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { Field } from "../../../components/Field";
import { StackHeader } from "../../../components/Header";
import { MenuGroup, SwitchRow } from "../../../components/Menu";
import { Screen, ScreenScrollView } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { FormTextField } from "../../../components/TextField";
import type { ScreenProps } from "../../../navigation/routes";
import { useProfile } from "../../../stores/session";
import { getCurrencySymbol } from "../../../utils/numbers";
import {
  buildDealerSchema,
  buildDealerValues,
  SECTORS,
  type DealerFormState,
} from "./dealerSchema";
import { FormLoader, FormScreen, mergeServerValues } from "./FormScreen";
import { LocationFields } from "./LocationFields";
import { RegionChips } from "./RegionChips";
import { TimezoneField } from "./TimezoneField";

export function NewDealerScreen(): ReactElement {
  const { t } = useTranslation();
  return <DealerForm title={t("admin.dealers.newTitle")} />;
}

export function EditDealerScreen({ route }: ScreenProps<"EditDealer">): ReactElement {
  const { t } = useTranslation();
  const title = t("admin.dealers.editTitle");
  return (
    <FormLoader title={title} query={useDealer(route.params.dealerId)}>
      {(dealer) =>
        dealer.isBeingRemoved ? (
          <RemovalStatus dealer={dealer} />
        ) : (
          <DealerForm title={title} dealer={dealer} />
        )
      }
    </FormLoader>
  );
}

function RemovalStatus({ dealer }: { dealer: AdminDealer }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={dealer.name} />}>
      <ScreenScrollView>
        <EmptyState
          icon="hourglass-outline"
          tone="warning"
          title={t("admin.dealers.removing")}
          message={t("admin.dealers.removingMessage")}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function DealerForm({ title, dealer }: { title: string; dealer?: AdminDealer }): ReactElement {
  const { t, i18n } = useTranslation();
  const profile = useProfile();
  const save = useSaveDealer(dealer);
  const removal = useDeleteDealer();
  const initialValues = buildDealerValues(dealer, profile, i18n.language);
  const form = useForm({
    resolver: zodResolver(buildDealerSchema(t, i18n.language)),
    defaultValues: initialValues,
    values: dealer && initialValues,
    resetOptions: mergeServerValues,
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      saveRecord={save.mutateAsync}
      deletion={
        dealer && {
          label: t("admin.dealers.delete"),
          question: t("admin.deleteQuestion", { name: dealer.name }),
          consequences: t("admin.dealers.deleteMessage"),
          doneMessage: t("admin.dealers.deleted"),
          deleteRecord: (options) => removal.mutate({ path: { dealer_id: dealer.id } }, options),
          isPending: removal.isPending,
        }
      }
    >
      <BusinessFields form={form} />
      <SectionHeader title={t("admin.location.title")} />
      <LocationFields form={form} isNewDealer={!dealer} />
      <FormTextField
        control={control}
        name="city"
        label={t("admin.optional", { label: t("admin.fields.city") })}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field, fieldState }) => (
          <TimezoneField
            value={field.value}
            onChange={field.onChange}
            hint={t("admin.dealers.timezoneHint")}
            error={fieldState.error?.message}
          />
        )}
      />
      <SectionHeader title={t("admin.dealers.contact")} />
      <FormTextField
        control={control}
        name="phone"
        label={t("admin.optional", { label: t("admin.fields.phone") })}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="website"
        label={t("admin.optional", { label: t("admin.fields.website") })}
        hint={t("admin.dealers.websiteHint")}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

function BusinessFields({ form: { control } }: { form: DealerFormState }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useProfile().organization;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("admin.dealers.name")}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="regionId"
        render={({ field, fieldState }) => (
          <RegionChips
            label={t("admin.fields.region")}
            error={fieldState.error?.message}
            selectedIds={[field.value]}
            onPress={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sector"
        render={({ field }) => (
          <Field label={t("admin.fields.sector")}>
            <ChipGroup>
              {SECTORS.map((sector) => (
                <Chip
                  key={sector}
                  label={t(`admin.sectors.${sector}`)}
                  isSelected={sector === field.value}
                  onPress={() => field.onChange(sector)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="monthlyAdCap"
        label={t("admin.fields.monthlyAdCap")}
        hint={t("admin.dealers.capHint")}
        prefix={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
      />
      <MenuGroup>
        <Controller
          control={control}
          name="requiresApproval"
          render={({ field }) => (
            <SwitchRow
              label={t("admin.fields.requiresApproval")}
              description={t("admin.dealers.approvalHint")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </MenuGroup>
    </>
  );
}
