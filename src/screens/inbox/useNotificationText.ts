import { useTranslation } from "react-i18next";
import type { ContentFormat, NotificationCode, Platform } from "../../api/generated";
import { useFormat } from "../../hooks/useFormat";

type Params = Record<string, string | number>;

export function useNotificationText(): (
  code: NotificationCode,
  params: Params,
) => { title: string; body: string } {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (code, params) => {
    const platforms = String(params.platforms ?? "")
      .split(",")
      .filter(Boolean) as Platform[];
    const replace = {
      ...params,
      title: params.title || t("common.untitled"),
      format: t(`common.formats.${(params.format ?? "post") as ContentFormat}`),
      platforms: platforms
        .map((platform) => t(`common.platforms.${platform}`))
        .join(t("inbox.and")),
      spend: formatMoney(params.spend),
      totalBudget: formatMoney(params.totalBudget),
      committed: formatMoney(params.committed),
      cap: formatMoney(params.cap),
    };
    return {
      title: t(`inbox.codes.${code}.title`, { replace }),
      body: t(`inbox.codes.${code}.body`, { replace }),
    };
  };
}
