import type { panel as english } from "../en/panel";

export const panel: typeof english = {
  dealerCount_one: "{{count}} bayi",
  dealerCount_other: "{{count, amount}} bayi",
  reach: "Erişim, 7 gün",
  spend: "Bu ay harcanan",
  pending: "Onay bekleyen",
  posts: "Haftalık gönderi",
  spendOfCap: "{{spent}} / {{cap}}",
  nearCap: "Limite yakın: {{committed}} harcandı veya ayrıldı",
  brandPosts: "Marka gönderileri",
  filters: { disconnected: "Bağlı değil", inactive: "Pasif", near_cap: "Limite yakın" },
  sort: "Bayileri sırala",
  sorts: {
    name: "Ada göre",
    reach: "En yüksek erişim",
    posts: "Bu hafta en çok gönderi",
    spend: "En yüksek harcama",
    pending: "En çok onay bekleyen",
  },
  noMatch: "Bu arama veya filtreye uyan bayi yok.",
  showAll: "Tüm bayileri göster",
  empty: {
    title: "Henüz bayi yok",
    message: "Bayiler ve sonuçları burada görünür.",
    add: "Bayi ekle",
  },
};
