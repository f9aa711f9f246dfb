import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteRegion, useRegion, useSaveRegion } from "../../../api/admin";
import type { AdminRegion } from "../../../api/generated";
import type { ScreenProps } from "../../../navigation/routes";
import { NameField } from "./fields";
import { buildFieldSchemas } from "./fieldSchemas";
import { FormLoader } from "./FormLoader";
import { FormScreen, mergeServerValues } from "./FormScreen";

export function NewRegionScreen(): ReactElement {
  const { t } = useTranslation();
  return <RegionForm title={t("admin.regions.newTitle")} />;
}

export function EditRegionScreen({ route }: ScreenProps<"EditRegion">): ReactElement {
  const { t } = useTranslation();
  const title = t("admin.regions.editTitle");
  return (
    <FormLoader title={title} query={useRegion(route.params.regionId)}>
      {(region) => <RegionForm title={title} region={region} />}
    </FormLoader>
  );
}

function RegionForm({ title, region }: { title: string; region?: AdminRegion }): ReactElement {
  const { t, i18n } = useTranslation();
  const save = useSaveRegion(region);
  const removal = useDeleteRegion();
  const form = useForm({
    resolver: zodResolver(z.object({ name: buildFieldSchemas(t, i18n.language).requiredText })),
    values: { name: region?.name ?? "" },
    resetOptions: mergeServerValues,
  });
  return (
    <FormScreen
      title={title}
      form={form}
      saveRecord={save.mutateAsync}
      deletion={
        region && {
          resource: "regions",
          record: region,
          mutation: removal,
          blockedReason: region.dealerCount
            ? t("admin.errors.region_has_dealers", { dealerCount: region.dealerCount })
            : undefined,
        }
      }
    >
      <NameField
        control={form.control}
        name="name"
        label={t("admin.regions.name")}
        hint={t("admin.regions.emptyMessage")}
      />
    </FormScreen>
  );
}
