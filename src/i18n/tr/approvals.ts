import type { approvals as english } from "../en/approvals";

export const approvals: typeof english = {
  tabs: { content: "İçerik", ad: "Reklam", decided: "Kararlar", pending: "Bekleyenler" },
  approve: "Onayla",
  reject: "Reddet",
  select: "Seç",
  selectAll: "Tümünü seç",
  selectedCount: "{{number}} seçildi",
  ad: "Reklam",
  newAd: "Yeni reklam",
  budgetIncrease: "Bütçe artışı",
  submitted: "{{age}} gönderildi",
  noBannedWords: "Yasaklı kelime yok",
  bannedWords: "Yasaklı: {{words}}",
  due: { soon: "{{duration}} kaldı", passed: "Saati geçti", onApproval: "Onaylanınca" },
  confirmation: {
    title_one: "{{count}} talep onaylansın mı?",
    title_other: "{{count}} talep onaylansın mı?",
    content: "Her içerik planlanan saatte, saati yoksa hemen yayınlanır.",
    ad: "Bu reklamlar bütçelerini harcamaya başlayabilir.",
  },
  rejection: {
    title_one: "Ne değişmeli?",
    title_other: "{{count}} talebi reddet",
    comment: "Yorum",
    hint: "Bayi bu yorumu görür.",
    confirm: "Reddet ve bildir",
  },
  reasons: {
    logo: { label: "Logo", sentence: "Lütfen güncel logoyu kullanın." },
    price: { label: "Fiyat vaadi", sentence: "Lütfen fiyat vaadini kaldırın." },
    quality: {
      label: "Görsel kalitesi",
      sentence: "Lütfen daha net ve aydınlık bir görsel kullanın.",
    },
    wording: { label: "Metin", sentence: "Lütfen yazımı ve üslubu gözden geçirin." },
    timing: { label: "Zamanlama", sentence: "Lütfen başka bir tarih seçin." },
    budget: { label: "Bütçe", sentence: "Lütfen bütçeyi düşürün." },
    audience: {
      label: "Hedef kitle",
      sentence: "Lütfen hedef kitleyi kendi bölgenizle sınırlayın.",
    },
  },
  done: {
    approved: "Onaylandı. Bayiye bildirildi.",
    rejected: "Reddedildi. Bayiye bildirildi.",
    late: "Onaylandı. Saati geçtiği için yayın zamanına bayi karar verecek.",
  },
  doneMany: {
    approved_one: "{{count}} talep onaylandı",
    approved_other: "{{count}} talep onaylandı",
    rejected_one: "{{count}} talep reddedildi",
    rejected_other: "{{count}} talep reddedildi",
  },
  results: "{{total}} talepten {{decided}} tanesi sonuçlandı",
  empty: {
    content: {
      title: "Bekleyen içerik yok",
      message: "Yeni gönderi, hikâye ve Reels'ler en acil olandan başlayarak burada listelenir.",
    },
    ad: {
      title: "Bekleyen reklam yok",
      message: "Yeni reklamlar ve bütçe artışları burada listelenir.",
    },
    decided: {
      title: "Henüz karar yok",
      message: "Onaylanan ve reddedilen içeriklerle reklamlar burada listelenir.",
    },
    pending: {
      title: "Onay bekleyen yok",
      message: "Genel merkeze gönderilen içerik ve reklamlar karar verilene kadar burada kalır.",
    },
  },
  submissions: { create: "Gönderi oluştur" },
  errors: {
    comment_required: "Bayinin neyi değiştireceğini bilmesi için yorum yazın.",
    already_decided: "Bunun için zaten karar verilmiş.",
  },
};
