import type { inbox as english } from "../en/inbox";

export const inbox: typeof english = {
  title: "Bildirimler",
  markAllRead: "Tümünü okundu işaretle",
  unread: "Okunmadı",
  unreadCount: "{{amount}} yeni",
  open: "Aç",
  and: " ve ",
  emptyTitle: "Yeni bildirim yok",
  emptyMessage: "Onaylar, yayın sonuçları ve performans haberleri burada görünür.",
  openSettings: "Bildirim ayarları",
  codes: {
    content_submitted: { title: "{{format}} onayınızı bekliyor", body: "{{title}}" },
    content_due_soon: {
      title: "Yayın saati yaklaşıyor: {{format}}",
      body: "“{{title}}” hâlâ kararınızı bekliyor.",
    },
    content_approved: { title: "{{format}} onaylandı", body: "{{title}}" },
    content_approved_late: {
      title: "{{format}} geç onaylandı",
      body: "“{{title}}” hazır. Hemen yayınlayın veya yeni bir saat seçin.",
    },
    content_rejected: { title: "{{format}} reddedildi", body: "“{{comment}}”" },
    content_published: {
      title: "{{format}} yayınlandı",
      body: "“{{title}}” {{platforms}} hesabınızda yayında.",
    },
    content_failed: {
      title: "{{format}} yayınlanamadı",
      body: "“{{title}}” {{platforms}} hesabında yayınlanamadı.",
    },
    content_unconfirmed: {
      title: "{{format}} yayına girmiş olabilir",
      body: "“{{title}}” içeriğini yeniden paylaşmadan önce {{platforms}} hesabına bakın.",
    },
    content_high_reach: {
      title: "Gönderiniz ilgi görüyor",
      body: "“{{title}}” {{reach, amount}} kişiye ulaştı.",
    },
    ad_submitted: { title: "Reklam onayınızı bekliyor", body: "{{title}}" },
    ad_approved: { title: "Reklam onaylandı", body: "{{title}}" },
    ad_rejected: { title: "Reklam reddedildi", body: "“{{comment}}”" },
    ad_started: { title: "Reklam yayında", body: "{{title}}" },
    ad_failed: {
      title: "Reklam yayınlanamadı",
      body: "Nedenini görmek için “{{title}}” reklamını açın.",
    },
    ad_needs_attention: {
      title: "Reklamınızı kontrol edin",
      body: "Ne yapmanız gerektiğini görmek için “{{title}}” reklamını açın.",
    },
    ad_paused_by_headquarters: { title: "Genel merkez bir reklamı duraklattı", body: "{{title}}" },
    ad_half_spent: {
      title: "Reklam bütçesi yarılandı",
      body: "{{title}}: {{totalBudget}} bütçeden {{spend}} harcandı.",
    },
    ad_fully_spent: {
      title: "Reklam bütçesi tükendi",
      body: "{{title}}: {{totalBudget}} bütçeden {{spend}} harcandı.",
    },
    lead_received: { title: "Yeni müşteri adayı", body: "“{{title}}” reklamından geldi." },
    cap_nearly_reached: {
      title: "Aylık limit dolmak üzere",
      body: "{{cap}} limitten {{committed}} harcandı veya ayrıldı.",
    },
    account_expiring: {
      title: "Facebook bağlantısının süresi doluyor",
      body: "{{dayCount}} gün kaldı. Yayınların aksamaması için yeniden bağlanın.",
    },
    reconnect_required: {
      title: "Hesaplarınızı yeniden bağlayın",
      body: "Bağlantı yenilenene kadar {{platforms}} paylaşımı yapılamaz.",
    },
    brand_post_offered: {
      title: "Genel merkezden yeni içerik",
      body: "“{{title}}” paylaşıma hazır.",
    },
    brand_post_scheduled: {
      title: "Genel merkez bir içerik planladı",
      body: "“{{title}}” takviminize eklendi.",
    },
    brand_post_finished: {
      title: "Marka gönderisi tamamlandı",
      body: "{{publishedCount, amount}} bayide yayında, {{failedCount, amount}} bayide yayınlanamadı: “{{title}}”",
    },
    publishing_suspended: { title: "Yayınlar durduruldu", body: "{{reason}}" },
    publishing_resumed: {
      title: "Yayınlar yeniden başladı",
      body: "Gönderiler ve reklamlar yeniden yayınlanabilir.",
    },
  },
};
