import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { translateErrorCode } from "../../api/errors";
import { colors } from "../../constants/theme";
import { useServices } from "../../services/AppServices";
import { useIsOnline } from "../../stores/connection";
import { cancelUpload, getUploadedFile, startUpload, useUploadStore } from "../../stores/uploads";
import type { Attachment } from "../../utils/attachments";
import { AppText } from "../AppText";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";

/** One row for each file that is not uploaded yet, with its progress and Cancel or Retry. */
export function UploadStatusList({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const states = useUploadStore();
  const rows = attachments.flatMap((attachment, index) =>
    getUploadedFile(attachment, states)
      ? []
      : [<UploadRow key={attachment.id} attachment={attachment} index={index} />],
  );
  return rows.length > 0 ? <Card>{rows}</Card> : null;
}

function UploadRow({
  attachment,
  index,
}: {
  attachment: Attachment;
  index: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const state = useUploadStore((states) => states[attachment.id]) ?? { status: "queued" };
  const name = t(`composer.media.${attachment.kind}`, { number: index + 1 });

  if (state.status === "uploaded") {
    return null;
  }
  const isWaitingForNetwork =
    !isOnline && (state.status === "queued" || (state.status === "failed" && state.isTransient));
  const hasFailed = state.status === "failed" && !isWaitingForNetwork;
  const canRetry = state.status === "failed" || state.status === "cancelled";
  const statusText =
    state.status === "failed"
      ? translateErrorCode(state.error)
      : t(`composer.upload.${state.status}`);

  return (
    <Row gap="md">
      <Icon
        name={hasFailed ? "alert-circle" : "cloud-upload-outline"}
        color={hasFailed ? colors.error : colors.secondaryText}
      />
      <Column fill gap="xs">
        <AppText variant="caption" color={hasFailed ? colors.error : colors.secondaryText}>
          <AppText variant="captionStrong">{name}</AppText>
          {" · "}
          {isWaitingForNetwork ? t("composer.upload.offline") : statusText}
        </AppText>
        {"progress" in state && <ProgressBar label={name} fraction={state.progress} />}
      </Column>
      {isOnline && (
        <Column style={styles.action}>
          <IconButton
            icon={canRetry ? "refresh" : "close"}
            label={
              canRetry
                ? t("composer.upload.retry", { name })
                : t("composer.upload.cancel", { name })
            }
            onPress={() =>
              canRetry ? void startUpload(services, attachment) : cancelUpload(attachment.id)
            }
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -4, marginRight: -8 } });
