import type { home as english } from "../en/home";

export const home: typeof english = {
  title: "Vitrin",
  reach: "Erişim, son 7 gün",
  noActivity: "Bu dönemde hareket yok.",
  budgetLeft: "Bu ay kalan bütçe",
  budgetUsed: "Bu ay kullanılan reklam bütçesi",
  ofCap: "Limit: {{cap}}",
  pendingApprovals: "Onay bekleyenler",
  nothingToday: "Bugün için planlanan içerik yok.",
  needsAction: "İşlem bekleyenler",
  moreItems: "Takvimde {{hiddenCount}} içerik daha var",
  drafts: "Taslaklar",
  connectMessage: "Hesaplarınızı bir kez bağlayın; paylaşım, reklam ve sonuçlar tek yerde olsun.",
  firstPost: {
    title: "İlk gönderinizi oluşturun",
    message: "Showroomdan bir kareyi Instagram ve Facebook'ta aynı anda paylaşın.",
    action: "Gönderi oluştur",
  },
  readOnly: "Bayi ana sayfası · salt okunur",
  dealerNotConnected: "Bu bayi henüz Facebook veya Instagram hesabı bağlamadı.",
};
