import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { NotificationCode, Profile } from "../../api/generated";
import type { IconName } from "../../components/Icon";
import type { Tone } from "../../constants/theme";
import type { StackRoutes } from "../../navigation/routes";

type Subject =
  "content" | "ad" | "accounts" | "budget" | "offer" | "brandPost" | "suspension" | "calendar";

export const NOTIFICATION_KINDS: Record<
  NotificationCode,
  { icon: IconName; tone: Tone; subject: Subject }
> = {
  content_submitted: { icon: "hourglass-outline", tone: "warning", subject: "content" },
  content_due_soon: { icon: "alarm-outline", tone: "warning", subject: "content" },
  content_approved: { icon: "thumbs-up-outline", tone: "success", subject: "content" },
  content_approved_late: { icon: "time-outline", tone: "warning", subject: "content" },
  content_rejected: { icon: "close-circle-outline", tone: "error", subject: "content" },
  content_published: { icon: "checkmark-circle-outline", tone: "success", subject: "content" },
  content_failed: { icon: "alert-circle-outline", tone: "error", subject: "content" },
  content_unconfirmed: { icon: "help-circle-outline", tone: "warning", subject: "content" },
  content_high_reach: { icon: "trending-up", tone: "info", subject: "content" },
  ad_submitted: { icon: "hourglass-outline", tone: "warning", subject: "ad" },
  ad_approved: { icon: "thumbs-up-outline", tone: "success", subject: "ad" },
  ad_rejected: { icon: "close-circle-outline", tone: "error", subject: "ad" },
  ad_started: { icon: "megaphone-outline", tone: "success", subject: "ad" },
  ad_failed: { icon: "alert-circle-outline", tone: "error", subject: "ad" },
  ad_needs_attention: { icon: "warning-outline", tone: "warning", subject: "ad" },
  ad_paused_by_headquarters: { icon: "pause-outline", tone: "neutral", subject: "ad" },
  ad_half_spent: { icon: "wallet-outline", tone: "warning", subject: "ad" },
  ad_fully_spent: { icon: "wallet-outline", tone: "warning", subject: "ad" },
  lead_received: { icon: "person-add-outline", tone: "info", subject: "ad" },
  cap_nearly_reached: { icon: "speedometer-outline", tone: "warning", subject: "budget" },
  account_expiring: { icon: "link-outline", tone: "warning", subject: "accounts" },
  reconnect_required: { icon: "unlink-outline", tone: "error", subject: "accounts" },
  brand_post_offered: { icon: "gift-outline", tone: "brand", subject: "offer" },
  brand_post_scheduled: { icon: "calendar-outline", tone: "info", subject: "calendar" },
  brand_post_finished: { icon: "albums-outline", tone: "info", subject: "brandPost" },
  publishing_suspended: { icon: "hand-left-outline", tone: "error", subject: "suspension" },
  publishing_resumed: { icon: "play-outline", tone: "success", subject: "suspension" },
};

/** The server can be newer than the app and send a code that this release does not know. */
export function isKnownCode(code: string): code is NotificationCode {
  return code in NOTIFICATION_KINDS;
}

export function openSubject(
  navigation: NativeStackNavigationProp<StackRoutes>,
  { role }: Profile,
  code: NotificationCode,
  subjectId: string,
): void {
  const isDealer = role === "dealer";
  const openTab = (screen: "Ads" | "Calendar" | "Home") =>
    navigation.navigate("Tabs", { screen }, { pop: true });
  const openDealer = () => navigation.navigate("DealerHome", { dealerId: subjectId });
  const actions: Record<Subject, () => void> = {
    content: () => navigation.navigate("ContentDetail", { contentId: subjectId }),
    ad: () => navigation.navigate("AdDetail", { adId: subjectId }),
    offer: () => navigation.navigate("OfferDetail", { brandPostId: subjectId }),
    brandPost: () => navigation.navigate("BrandPostDetail", { brandPostId: subjectId }),
    calendar: () => openTab("Calendar"),
    accounts: () => (isDealer ? navigation.navigate("ConnectAccounts") : openDealer()),
    budget: () => (isDealer ? openTab("Ads") : openDealer()),
    suspension: () => (isDealer ? openTab("Home") : navigation.navigate("Suspensions")),
  };
  actions[NOTIFICATION_KINDS[code].subject]();
}
