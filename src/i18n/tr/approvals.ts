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
  submitted: "Gönderim: {{age}}",
  noBannedWords: "Yasaklı kelime yok",
  bannedWords: "Yasaklı: {{words}}",
  due: { soon: "{{duration}} kaldı", passed: "Saati geçti", onApproval: "Onaylanınca" },
  confirmation: {
    content: {
      title: "{{count}} içerik onaylansın mı?",
      message: "Her içerik planlanan saatte, saati yoksa hemen yayınlanır.",
    },
    ad: {
      title_one: "Reklam onaylansın mı?",
      title_other: "{{count}} reklam onaylansın mı?",
      message_one: "Onayınızla birlikte reklam bütçesi harcanmaya başlar.",
      message_other: "Onayınızla birlikte reklam bütçeleri harcanmaya başlar.",
    },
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
      message:
        "Onaya gelen gönderi, hikâye ve Reels videoları aciliyet sırasıyla burada listelenir.",
    },
    ad: {
      title: "Bekleyen reklam yok",
      message: "Yeni reklamlar ve bütçe artışları onayınız için burada listelenir.",
    },
    decided: {
      title: "Henüz karar yok",
      message: "Onaylanan ve reddedilen içeriklerle reklamlar burada listelenir.",
    },
    pending: {
      title: "Onay bekleyen talep yok",
      message: "Genel merkeze gönderilen içerik ve reklamlar karar verilene kadar burada kalır.",
    },
  },
  showDecided: "Geçmiş kararları gör",
  showQueue: "Bekleyenleri gör",
  errors: {
    comment_required: "Bayiye neyin değişmesi gerektiğini yazın.",
    already_decided: "Bu talep daha önce sonuçlandı.",
  },
};
