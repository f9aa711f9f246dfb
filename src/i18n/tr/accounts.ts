import type { accounts as english } from "../en/accounts";

export const accounts: typeof english = {
  title: "Hesapları bağla",
  page: "Facebook Sayfası",
  instagram: "Instagram hesabı",
  adAccount: "Reklam hesabı",
  logIn: "Facebook ile devam et",
  logInAgain: "Yeniden giriş yap",
  reconnect: "Yeniden bağla",
  loginFailed: "Facebook girişi tamamlanamadı. Lütfen tekrar deneyin.",
  privacy: "Giriş, Facebook'un kendi sayfasında yapılır.\nŞifreniz Vitrin ile paylaşılmaz.",
  validUntil: "{{date}} tarihine kadar geçerli",
  noExpiry: "Süresiz geçerli",
  needsReconnect: "Kullanmak için yeniden bağlayın",
  instagramHint:
    "Instagram'da paylaşmak için bu Sayfaya bir profesyonel hesap ekleyip yeniden bağlayın.",
  adAccountHint: "Hızlı Reklam için yeniden bağlanıp bir reklam hesabı seçin.",
  disconnectedMessage: "Yeniden bağlanana kadar yayın yapılamaz. Planlanan içerikleriniz silinmez.",
  expiringMessage: "Paylaşım ve reklamlarınızın aksamaması için şimdi yeniden bağlayın.",
  declinedPermissions: "Bazı izinler verilmedi.\nŞu özellikler çalışmayacak:",
  empty: {
    title: "Instagram ve Facebook'u bağlayın",
    message:
      "Sayfanızı yöneten Facebook profiliyle giriş yapın. Ardından Sayfanızı, Instagram hesabınızı ve reklam hesabınızı seçin.",
  },
  statuses: {
    connected: "Bağlı",
    expiring: "Süresi doluyor",
    expired: "Süresi doldu",
    revoked: "İzin kaldırıldı",
    not_connected: "Bağlı değil",
  },
  problems: {
    expiring_one: "Facebook bağlantısı {{count}} gün içinde sona erecek.",
    expiring_other: "Facebook bağlantısı {{count}} gün içinde sona erecek.",
    expired: "Facebook ve Instagram bağlantısının süresi doldu.",
    revoked: "Facebook ve Instagram erişimi kaldırıldı.",
  },
  features: {
    page_access: "Tüm Sayfalarınızı listeleme",
    facebook_publishing: "Facebook'ta paylaşım",
    instagram_publishing: "Instagram'da paylaşım",
    facebook_metrics: "Raporlarda Facebook sonuçları",
    instagram_metrics: "Raporlarda Instagram sonuçları",
    ads: "Hızlı Reklam",
    leads: "Reklamlardan gelen müşteri formları",
  },
  select: {
    title: "Hesapları seçin",
    introduction: "Bayinizin paylaşım ve reklamlarının yayınlanacağı hesapları seçin.",
    placeholder: "Seçin",
    search: "Ada göre ara",
    noMatch: "Bu adla eşleşen sonuç yok.",
    noInstagram: "Bağlı Instagram hesabı yok",
    includeInstagram: "Bu Instagram hesabını da bağla",
    noAdAccount: "Şimdilik bağlama",
    adAccountHint: "Hızlı Reklam için gerekir. Para birimi {{currency}} olmalı.",
    adAccountKept:
      "Açık reklamları olduğu için bağlı kalır. Değiştirmek için önce reklamları bitirin.",
    noPagesTitle: "Sayfa bulunamadı",
    noPagesMessage: "Bayinizin Sayfasını yöneten profille giriş yapıp Vitrin'e erişim izni verin.",
    submit: "Bağla",
    done: "Hesaplar bağlandı",
  },
  disconnect: {
    action: "Bağlantıyı kes",
    title: "Bağlantı kesilsin mi?",
    message:
      "Siz yeniden bağlanana kadar planlı içerikler yayınlanmaz, sonuçlar güncellenmez. Yayındaki gönderiler ve geçmiş raporlar silinmez.",
    done: "Bağlantı kesildi",
  },
  errors: {
    meta_login_expired: "Facebook girişi zaman aşımına uğradı. Yeniden giriş yapın.",
    meta_login_refused: "Facebook girişi reddetti: {{message}}",
    meta_login_unavailable: "Facebook yanıt vermiyor. Birkaç dakika sonra tekrar deneyin.",
    page_not_publishable: "Bu Sayfada paylaşım yetkiniz yok.",
    page_already_connected: "Bu Sayfa başka bir bayiye bağlı.",
    ad_account_inactive: "Bu reklam hesabı aktif değil.",
    ad_account_currency_mismatch:
      "Bu reklam hesabı {{currency}} kullanıyor. {{expected}} kullanan bir hesap seçin.",
    ad_account_has_open_ads:
      "Açık reklamlarınız var. Harcamanın sürmemesi için önce Reklam sekmesinden bitirin.",
  },
};
