import type { ads as english } from "../en/ads";

export const ads: typeof english = {
  title: "Reklamlar",
  objectives: { traffic: "Trafik", engagement: "Etkileşim", leads: "Müşteri adayı" },
  objectiveHints: {
    traffic: "Web sitenize ziyaretçi getirir.",
    engagement: "Daha çok beğeni, yorum ve paylaşım getirir.",
    leads: "Kısa bir formla ad, telefon ve e-posta toplar.",
  },
  groups: { running: "Yayında", pending: "Bekleyen", ended: "Sona eren" },
  states: {
    draft: "Geri çekildi",
    rejected: "Reddedildi",
    pending: "Onayda",
    submitting: "Gönderiliyor",
    inReview: "İncelemede",
    active: "Aktif",
    notDelivering: "Gösterilmiyor",
    stopping: "Durduruluyor",
    paused: "Duraklatıldı",
    completed: "Tamamlandı",
    failed: "Başarısız",
  },
  connect: "Hesapları bağla",
  reconnect: "Yeniden bağlan",
  openMeta: "Meta’da aç",
  settings: {
    objective: "Amaç",
    link: "Bağlantı",
    privacyPolicy: "Gizlilik",
    category: "Kategori",
    financingOffer: "Finansman kampanyası",
    audience: "Hedef kitle",
    audienceValue: "{{radius}} km · {{ages}} yaş",
    dates: "Tarihler",
    dailyBudget: "Günlük bütçe",
    total: "Toplam",
  },
  list: {
    details: "{{objective}} · {{radius}} km · bitiş\u00A0{{date}}",
    emptyTitles: {
      running: "Yayında reklam yok",
      pending: "Bekleyen reklam yok",
      ended: "Henüz sona eren reklam yok",
    },
    emptyForDealer: "Bir gönderinizi reklama dönüştürün, yakınınızdaki müşterilere ulaşın.",
    emptyForHeadquarters: "Bayilerinizin reklamları burada görünür.",
    createAd: "Reklam oluştur",
  },
  budget: {
    spent: "Harcanan",
    reserved: "Ayrılan",
    left: "Kalan",
    monthCap: "{{month}} limiti {{cap}}",
    overCap:
      "Reklamlarınız bu ayın limitini aşıyor. Yayınları sürer ancak yeni reklam veremez, bütçe artıramazsınız.",
    dealersOverCap_one: "{{count}} bayi limitinin üzerinde.",
    dealersOverCap_other: "{{count}} bayi limitinin üzerinde.",
  },
  results: {
    budget: "Bütçe {{total}}",
    reach: "Erişim",
    clicks: "Tıklama",
    impressions: "Gösterim",
    engagements: "Etkileşim",
    leads: "Müşteri adayı",
    costPerLead: "Aday başına",
    none: "Sonuçlar ilk gösterimlerden sonra 15 dakika içinde gelir.",
  },
  detail: { title: "Reklam", overview: "Genel bakış", settings: "Ayrıntılar" },
  actions: {
    pause: "Duraklat",
    resume: "Devam ettir",
    retry: "Tekrar dene",
    end: "Reklamı sonlandır",
    withdraw: "Geri çek",
    editBudget: "Bütçeyi düzenle",
    reuse: "Yeni reklamda kullan",
  },
  confirmations: {
    resume: {
      title: "Reklam devam etsin mi?",
      message: "Harcama, {{total}} toplam bütçeye kadar yeniden başlar.",
    },
    retry: {
      title: "Reklam yeniden denensin\u00A0mi?",
      message: "Limitinizden en fazla {{total}} ayrılır.",
    },
    end: {
      title: "Reklam sonlandırılsın\u00A0mı?",
      message:
        "Sonlandırılan reklam yeniden başlatılamaz. {{total}} bütçenin harcanmayan kısmı limitinize döner.",
    },
    withdraw: {
      title: "Reklam geri çekilsin mi?",
      message: "Reklam yayınlanmaz, {{total}} limitinize döner.",
    },
  },
  done: {
    pause: "Reklam duraklatıldı",
    resume: "Reklam devam ediyor",
    retry: "Reklam Meta’ya yeniden gönderiliyor",
    end: "Reklam sonlandırıldı",
    withdraw: "Reklam geri çekildi",
    sentForApproval: "Reklam onaya gönderildi",
    started: "Reklam Meta’ya gönderiliyor",
    budgetSaved: "Bütçe güncellendi",
    increaseSent: "Bütçe artışı onaya gönderildi",
  },
  notices: {
    pending: {
      title: "Onay bekleniyor",
      message: "Bütçe ayrıldı. Genel merkez onaylayınca reklam Meta’ya gönderilir.",
    },
    submitting: {
      title: "Meta’da hazırlanıyor",
      message:
        "Bu genellikle bir dakikadan kısa sürer. Yayınlar durdurulmuşsa yeniden açılana kadar bekler.",
    },
    inReview: {
      title: "Meta reklamı inceliyor",
      message: "İnceleme çoğunlukla 24 saat içinde biter, ardından reklam kendiliğinden başlar.",
    },
    stopping: {
      title: "Meta’nın reklamı durdurması bekleniyor",
      message: "Meta onaylayana kadar harcama sürebilir. Vitrin denemeye devam ediyor.",
    },
    settling: {
      title: "Kesin harcama bekleniyor",
      message: "Harcanmayan bütçe yaklaşık yarım saat içinde limite döner.",
    },
    increasePending: {
      title: "Bütçe artışı onay bekliyor",
      message: "Genel merkez karar verene kadar mevcut bütçe geçerli.",
    },
    pausedByHeadquarters: {
      title: "Genel merkez duraklattı",
      message: "Reklamı yalnızca genel merkez devam ettirebilir.",
    },
    suspended: {
      title: "Yayınlar durdurulduğu için duraklatıldı",
      message: "Yayınlar yeniden açılınca kendiliğinden başlar.",
    },
  },
  problems: {
    rejected: {
      title: "Genel merkez reklamı reddetti",
      message: "Bütçe yeniden kullanılabilir. Değişiklikleri yeni bir reklamda yapın.",
    },
    increase_rejected: {
      title: "Genel merkez bütçe artışını reddetti",
      message: "Reklam mevcut bütçesiyle sürüyor.",
    },
    expired: {
      title: "Reklam başlamadan bitiş tarihi geçti",
      message: "Daha ileri bir tarihle yeni reklam oluşturun.",
    },
    banned_words: {
      title: "Metin bir marka kuralına uymuyor",
      message: "Bu ifadeler olmadan yeni bir reklam oluşturun.",
    },
    reconnect_required: {
      title: "Meta bağlantısı sona erdi",
      message: "Vitrin’in bu reklamı yönetebilmesi için hesapları yeniden bağlayın.",
    },
    lead_terms_required: {
      title: "Meta’nın form koşulları onaylanmamış",
      message:
        "Facebook Sayfası’nın bir yöneticisi müşteri adayı koşullarını kabul ettikten sonra yeniden deneyin.",
    },
    payment_method_required: {
      title: "Reklam hesabında ödeme yöntemi yok",
      message: "Meta’nın ödeme ayarlarından bir yöntem eklenene kadar reklam gösterilmez.",
    },
    disapproved: {
      title: "Meta reklamı reddetti",
      message: "Metni ya da görseli değiştirip yeni bir reklam oluşturun.",
    },
    delivery_issue: {
      title: "Meta reklamı göstermiyor",
      message: "Sorunu Meta Reklam Yöneticisi’nde giderin.",
    },
    paused_at_meta: {
      title: "Reklam Meta’da kapatılmış",
      message: "Meta Reklam Yöneticisi’nden yeniden açın ya da buradan sonlandırın.",
    },
    budget_refused: {
      title: "Meta yeni bütçeyi kabul etmedi",
      message: "Önceki toplam bütçe geçerli. Başka bir tutar deneyin.",
    },
    processing_timeout: {
      title: "Meta videoyu zamanında işleyemedi",
      message: "Harcama yapılmadı. Videoyu tekrar yüklemek için yeniden deneyin.",
    },
    meta_refused: {
      title: "Meta bu reklamla ilgili bir isteği reddetti",
      message: "Meta’nın bildirdiği sorunu giderip yeniden deneyin.",
    },
    meta_unavailable: {
      title: "Meta’ya ulaşılamadı",
      message: "Birkaç dakika sonra yeniden deneyin.",
    },
  },
  quickAd: {
    title: "Hızlı Reklam",
    steps: { post: "Gönderi", audience: "Hedef kitle", budget: "Bütçe", review: "Özet" },
    sources: { post: "Yayınlanan gönderi", media: "Yeni içerik" },
    text: "Reklam metni",
    noPostsTitle: "Henüz yayınlanan gönderi yok",
    noPostsMessage: "Bunun yerine yeni bir fotoğraf ya da videoyla reklam verebilirsiniz.",
    useNewMedia: "Yeni içerik ekle",
    budgetHint:
      "En az {{minimum}}. Günlük harcama değişebilir, toplam bütçe ise hiçbir zaman aşılmaz.",
    endDate: "Bitiş tarihi",
    approvalNote:
      "Reklamı önce genel merkez onaylar, ardından Meta inceler. Toplam bütçe şimdi ayrılır.",
    reviewNote: "Meta incelemesi biter bitmez reklam harcamaya başlar.",
    feesNote: "Meta, ücret ve vergileri ayrıca faturalandırır.",
    totalCost: "Toplam maliyet",
    preview: "Önizleme",
    sendForApproval: "Onaya gönder",
    start: "Reklamı başlat",
    blockers: {
      ad_account_missing: "Reklam hesabı bağlayın",
      ad_account_disconnected: "Reklam için yeniden bağlanın",
      ads_suspended: "Reklamlar durduruldu",
    },
  },
  audience: {
    destinationUrl: "Web sitesi bağlantısı",
    privacyPolicyUrl: "Gizlilik politikası bağlantısı",
    distance: "Showroom’a uzaklık",
    kilometers: "{{radius}} km",
    age: "Yaş",
    youngest: "En düşük yaş",
    oldest: "En yüksek yaş",
    people: "{{range}} kişi",
    estimate: "Meta’nın tahmini kitle büyüklüğü",
    noEstimate: "Şu anda tahmin alınamıyor",
    financingHint:
      "Reklam kredi ya da taksit sunuyorsa açın. Meta kuralları gereği yaş sınırı kalkar, uzaklık en az {{radius}}\u00A0km olur.",
  },
  quote: {
    duration: "Süre",
    leftAfter: "Kalacak limit",
    largestBudget: "{{date}} tarihine kadar günde en fazla {{amount}} ayırabilirsiniz.",
    noBudget:
      "Limitinizde yeterli tutar kalmadı. Başka bir reklamı sonlandırın ya da genel merkezden artış isteyin.",
    useBudget: "Bu bütçeyi kullan",
  },
  editBudget: {
    hint: "Bugünden itibaren geçerlidir. Şimdiye kadar harcanan {{spend}} toplama dahildir.",
    remaining: "Kalan süre",
    needsApproval: "Artışları genel merkez onaylar. O zamana kadar mevcut bütçe geçerli kalır.",
  },
  leads: {
    title: "Müşteri adayları",
    new: "Yeni",
    unnamed: "İsim belirtilmemiş",
    contacted: "Görüşüldü",
    markContacted: "Görüşüldü işaretle",
    call: "Ara: {{name}}",
    email: "E-posta gönder: {{name}}",
    noApp: "Bu telefonda bunu açabilecek bir uygulama yok.",
    retention: "Bu bilgiler yalnızca bayinize açıktır ve {{dayCount}} gün sonra silinir.",
    emptyTitle: "Henüz müşteri adayı yok",
    emptyMessage: "Biri formu doldurduğunda bildirim alırsınız.",
  },
  caps: {
    title: "Bütçe limitleri",
    monthlyCap: "Aylık limit",
    hint: "Bayi başına, bu ay ve sonraki tüm aylar için geçerlidir.",
    use: "Harcanan {{spent}} · ayrılan\u00A0{{reserved}}",
    overCap: "Limit aşıldı",
    setForAll: "Tümü için limit belirle ({{count, amount}})",
    setForSelected: "Limit belirle ({{count}})",
    bulkTitle_one: "{{count}} bayinin limiti",
    bulkTitle_other: "{{count, amount}} bayinin limiti",
    confirmTitle: "{{count, amount}} bayinin limiti değişsin\u00A0mi?",
    confirmMessage:
      "Her biri ayda en fazla {{cap}} harcayabilir. Yayındaki reklamlar bundan etkilenmez.",
    belowCommitted:
      "Bu ay {{committed}} harcandı ya da ayrıldı. Yayındaki reklamlar sürer, yenileri engellenir.",
    saved_one: "Limit güncellendi",
    saved_other: "{{count, amount}} bayinin limiti güncellendi",
    history: "Değişiklik geçmişi",
    noHistory: "Bu limit henüz değiştirilmedi.",
    olderChanges: "Daha eski değişiklikler",
  },
  errors: {
    monthly_cap_exceeded: "Aylık limit aşılıyor (fark: {{excess, amount}}).",
    whole_amount_required: "Küsuratsız bir tutar girin.",
    ad_end_date_invalid: "Reklam bugünden itibaren en fazla {{limit}} gün sürebilir.",
    ad_link_invalid: "ornek.com/kampanya gibi bir web adresi girin.",
    ad_post_unpublished: "Yalnızca yayınlanmış bir gönderi öne çıkarılabilir.",
    ad_country_unknown:
      "Finansman kampanyası için ülkeniz gerekli. Genel merkezden bayinizin saat dilimini ayarlamasını isteyin.",
    financing_audience_restricted:
      "Finansman kampanyası en az {{limit}} km içindeki tüm yaşlara gösterilmelidir.",
    ad_expired: "Bu reklamın bitiş tarihi geçti.",
    ad_account_missing:
      "Reklam vermek için Facebook Sayfanızı bağlayın ve bir reklam hesabı seçin.",
    ad_account_disconnected:
      "Meta bağlantısı sona erdi. Devam etmek için hesapları yeniden bağlayın.",
    ads_suspended: "Genel merkez yayınları yeniden açana kadar reklam başlatılamaz.",
    ad_paused_by_headquarters:
      "Bu reklamı genel merkez duraklattı, yalnızca genel merkez devam ettirebilir.",
    ad_paused_by_dealer: "Bu reklamı bayi duraklattı, yalnızca bayi devam ettirebilir.",
  },
};
