import type { brandRules as english } from "../en/brandRules";

export const brandRules: typeof english = {
  title: "Marka kuralları",
  introduction:
    "Kurallar tüm bayiler için geçerlidir. Yasaklı kelime içeren açıklama veya reklam metni gönderilemez.",
  add: "Kural ekle",
  emptyTitle: "Henüz marka kuralı yok",
  emptyMessage: "Bayilerin uyması gereken ilkeleri ve kullanmaması gereken kelimeleri yazın.",
  emptyDealerMessage: "Genel merkezin belirlediği kurallar burada görünecek.",
  form: {
    newTitle: "Yeni kural",
    editTitle: "Kuralı düzenle",
    text: "Kural",
    textPlaceholder: "Örneğin: Fiyat veya kredi vaadinde bulunmayın.",
    words: "Yasaklı kelimeler (isteğe bağlı)",
    wordsHint: "Kelime ve ifadeleri virgülle ayırın.",
    matching:
      "Büyük-küçük harf fark etmez, etiketler de denetlenir. Yıldız, tüm ekleri kapsar: “ucuz*” ile “ucuzluk” da engellenir.",
    outdated: "Siz düzenlerken bu kuralı başka biri değiştirdi.",
    loadLatest: "Güncel hâlini yükle",
  },
  deletion: {
    title: "Kural silinsin mi?",
    message: "Kuraldaki yasaklı kelimeler artık engellenmez.",
    done: "Kural silindi",
  },
};
