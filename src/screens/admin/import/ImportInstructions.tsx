import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ImportLimits } from "../../../api/generated";
import { useShareImportTemplate } from "../../../api/imports";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconCircle, type IconName } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { ScreenScrollView } from "../../../components/Screen";
import { useIsOnline } from "../../../stores/connection";

export function ImportInstructions({ limits }: { limits: ImportLimits | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const template = useShareImportTemplate();
  return (
    <ScreenScrollView>
      <Step name="template" icon="document-text-outline">
        <Button
          variant="secondary"
          icon="download-outline"
          label={t("admin.import.downloadTemplate")}
          disabled={!isOnline}
          isLoading={template.isPending}
          onPress={() => template.mutate()}
        />
        {template.isError && <Notice message={t("admin.import.templateFailed")} />}
      </Step>
      <Step name="preview" icon="eye-outline" />
      <Step name="confirm" icon="mail-outline" />
      {limits && (
        <AppText variant="caption" isSecondary isCentered>
          {t("admin.import.limits", limits)}
        </AppText>
      )}
    </ScreenScrollView>
  );
}

interface StepProps {
  name: "template" | "preview" | "confirm";
  icon: IconName;
  children?: ReactNode;
}

function Step({ name, icon, children }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name={icon} />
        <Column fill gap="xs">
          <AppText variant="subheading">{t(`admin.import.steps.${name}.title`)}</AppText>
          <AppText isSecondary>{t(`admin.import.steps.${name}.message`)}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
