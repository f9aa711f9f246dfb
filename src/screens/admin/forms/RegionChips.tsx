import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Field, type FieldProps } from "../../../components/Field";
import { useAppNavigation } from "../../../navigation/routes";
import { useProfile } from "../../../stores/session";

interface Props extends FieldProps {
  selectedIds: string[];
  onPress(regionId: string): void;
}

export function RegionChips({ selectedIds, onPress, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { regions } = useProfile();
  return (
    <Field {...field}>
      <ChipGroup>
        {regions.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
        <Chip
          icon="add"
          label={t("admin.regions.newTitle")}
          onPress={() => navigation.navigate("NewRegion")}
        />
      </ChipGroup>
    </Field>
  );
}
