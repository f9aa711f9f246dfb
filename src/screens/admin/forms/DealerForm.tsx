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
import { MenuGroup } from "../../../components/Menu";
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
import { NameField, SwitchField } from "./fields";
import { FormLoader } from "./FormLoader";
import { FormScreen, mergeServerValues } from "./FormScreen";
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
  const getOptionalLabel = (name: "city" | "phone" | "website") =>
    t("admin.optional", { label: t(`admin.fields.${name}`) });
  return (
    <FormScreen
      title={title}
      form={form}
      saveRecord={save.mutateAsync}
      deletion={dealer && { resource: "dealers", record: dealer, mutation: removal }}
    >
      <BusinessFields form={form} />
      <SectionHeader title={t("admin.location.title")} />
      <LocationFields form={form} isNewDealer={!dealer} />
      <NameField control={control} name="city" label={getOptionalLabel("city")} />
      <TimezoneField control={control} name="timezone" hint={t("admin.dealers.timezoneHint")} />
      <SectionHeader title={t("admin.dealers.contact")} />
      <FormTextField
        control={control}
        name="phone"
        label={getOptionalLabel("phone")}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="website"
        label={getOptionalLabel("website")}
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
      <NameField control={control} name="name" label={t("admin.dealers.name")} />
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
        <SwitchField
          control={control}
          name="requiresApproval"
          label={t("admin.fields.requiresApproval")}
          hint={t("admin.dealers.approvalHint")}
        />
      </MenuGroup>
    </>
  );
}
