import type { ads as english } from "../en/ads";

export const ads: typeof english = {
  objectives: { traffic: "Trafik", engagement: "Etkileşim", leads: "Müşteri adayı" },
  settings: {
    objective: "Amaç",
    link: "Bağlantı",
    privacyPolicy: "Gizlilik politikası",
    category: "Kategori",
    financingOffer: "Finansman teklifi",
    audience: "Hedef kitle",
    audienceValue: "{{radius}} km · {{ages}} yaş",
    dates: "Tarihler",
    dailyBudget: "Günlük bütçe",
    total: "Toplam",
  },
  errors: {
    ad_expired: "Bu reklamın bitiş tarihi geçti.",
  },
};
