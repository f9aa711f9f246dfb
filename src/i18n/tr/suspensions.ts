import type { suspensions as english } from "../en/suspensions";

export const suspensions: typeof english = {
  title: "Yayın kontrolü",
  suspend: "Yayınları durdur",
  suspendRegion: "Bir bölgeyi ayrıca durdur",
  suspended: "Durduruldu",
  resumed: "Sona erdi",
  wholeNetwork: "Tüm bayi ağı",
  adminOnly: "Tüm ağın yayınlarını yalnızca sistem yöneticisi yeniden başlatabilir.",
  tabs: { current: "Şu an", history: "Geçmiş" },
  running: {
    title: "Yayınlar devam ediyor",
    message: "Kriz anında tüm paylaşım ve reklamları buradan tek adımda durdurabilirsiniz.",
  },
  noHistory: {
    title: "Geçmiş kayıt yok",
    message: "Sona eren yayın durdurma kararları burada listelenir.",
  },
  banner: {
    title: "Yayınlar durduruldu",
    region: "Yayınlar durduruldu: {{name}}",
    regions: "{{regionCount}} bölgede yayınlar durduruldu",
    canDraft: "Taslak hazırlamaya devam edebilirsiniz.",
    manage: "Yönet",
  },
  form: {
    effect:
      "Siz yeniden başlatana kadar yeni paylaşım yapılmaz ve yayındaki reklamlar duraklatılır. Bayiler taslak hazırlamaya devam edebilir.",
    reason: "Gerekçe",
    reasonHint: "Bayiler bu metni ana sayfalarında görür.",
    noReason: "Bayiler için kısa bir gerekçe yazın.",
    scope: "Kapsam",
    noScope: "Yayınların nerede durdurulacağını seçin.",
    confirm: "Şimdi durdur",
    done: "Yayınlar durduruldu.",
  },
  ads: {
    title: "Yayındaki reklamlar",
    progress: "{{pausedCount, amount}} / {{totalCount, amount}} duraklatıldı",
    done: "Meta, harcamanın durduğunu onayladı.",
    waiting: "Kalan reklamlar için Meta onayı bekleniyor.",
    failed: "Aşağıdaki reklamlar hâlâ harcama yapıyor olabilir. Duraklatma yeniden deneniyor.",
    reconnect: "Bayi, hesaplarını yeniden bağlamalı.",
    unavailable: "Meta isteği kabul etmedi.",
  },
  resume: {
    action: "Yayınları başlat",
    networkTitle: "Tüm bayi ağında yayınlar başlatılsın\u00A0mı?",
    regionTitle: "{{name}} için yayınlar başlatılsın\u00A0mı?",
    message:
      "Bu kararla duraklatılan reklamlar yeniden harcamaya başlar. Bir saatten fazla geciken içerikler, yeniden denenmedikçe yayınlanmaz.",
    confirm: "Başlat",
    done: "Durdurma kararı kaldırıldı.",
  },
  errors: { already_suspended: "Yayınlar zaten durdurulmuş: {{name}}." },
};
