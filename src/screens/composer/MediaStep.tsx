import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormatField } from "../../components/FormatField";
import { MediaField } from "../../components/MediaField";
import { MenuGroup, MenuRow } from "../../components/Menu";
import { useAppNavigation } from "../../navigation/routes";
import { useServices } from "../../services/AppServices";
import { addImportToDraft } from "../../stores/draftImports";
import { getErrorStep, type DraftForm } from "./useDraftForm";

interface Props {
  form: DraftForm;
  isNew: boolean;
}

export function MediaStep({ form, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draftFileStore } = useServices();
  const { format, platforms, attachments } = form.values;
  const isEmpty = attachments.length === 0;
  return (
    <>
      <FormatField
        value={format}
        onChange={(newFormat) => form.changeTarget({ format: newFormat })}
      />
      <MediaField
        format={format}
        platforms={platforms}
        value={attachments}
        onChange={(newAttachments) => form.edit({ attachments: newAttachments })}
        isImporting={form.isImporting}
        onImport={(pendingImport) =>
          void addImportToDraft(form.draftId, pendingImport, draftFileStore)
        }
        errors={isEmpty ? [] : form.errors.filter((error) => getErrorStep(error) === "media")}
      />
      {isNew && isEmpty && (
        <MenuGroup>
          <MenuRow
            icon="documents-outline"
            label={t("composer.drafts.title")}
            onPress={() => navigation.replace("Drafts")}
          />
        </MenuGroup>
      )}
    </>
  );
}
