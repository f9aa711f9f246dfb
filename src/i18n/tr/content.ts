import type { content as english } from "../en/content";

export const content: typeof english = {
  errors: {
    media_required: "Bir fotoğraf veya video ekleyin.",
    reel_requires_video: "Reels için tek bir video seçin.",
    story_single_media: "Hikâyeye tek bir fotoğraf veya video eklenebilir.",
    post_too_many_media: "Bir gönderiye en fazla {{limit}} fotoğraf veya video eklenebilir.",
    facebook_single_video:
      "Facebook'ta ya fotoğraflar ya da tek bir video paylaşılabilir. Seçimi değiştirin veya Facebook'u kapatın.",
    media_size_exceeded: "Bu dosya {{limit}} MB sınırını aşıyor.",
    instagram_feed_ratio: "Instagram gönderilerde bu oranı kabul etmiyor. 1:1 veya 4:5 kullanın.",
    reel_too_long: "Reels en fazla {{limit}} saniye olabilir. Bu video {{seconds}} saniye.",
    story_too_long: "Hikâye en fazla {{limit}} saniye olabilir. Bu video {{seconds}} saniye.",
    post_video_too_long:
      "Instagram burada en fazla {{limit}} saniyelik video kabul ediyor. Bu video {{seconds}} saniye.",
    video_too_short: "Video en az {{limit}} saniye olmalı.",
    video_frame_rate: "Videoyu saniyede {{minimum}}–{{maximum}} kare hızında çekin.",
    instagram_video_width:
      "Instagram en fazla {{limit}} piksel genişliğinde video kabul ediyor. 1080p çekim yapın.",
    instagram_video_bitrate:
      "Instagram en fazla {{limit}} Mbps video kabul ediyor. Daha düşük kalitede çekim yapın.",
    facebook_video_ratio: "Facebook Reels ve hikâyeleri için 9:16 dikey video gerekir.",
    facebook_video_resolution: "Facebook için video en az {{width}} × {{height}} piksel olmalı.",
    caption_too_long: "Açıklama {{actual, amount}} karakter. En fazla {{limit, amount}} olabilir.",
    too_many_hashtags:
      "Instagram en fazla {{limit}} etikete izin veriyor. Burada {{actual}} tane var.",
    too_many_mentions:
      "Instagram en fazla {{limit}} hesaptan bahsetmeye izin veriyor. Burada {{actual}} tane var.",
    banned_words: "Marka kurallarına aykırı: {{words}}",
    platform_required: "Instagram'ı, Facebook'u veya ikisini birden seçin.",
    platform_not_connected: "Yayınlamak için {{platform}} hesabınızı bağlayın.",
    platform_disconnected: "{{platform}} bağlantınız sona erdi. Yayınlamak için yeniden bağlanın.",
    schedule_required: "Tarih ve saat seçin ya da hemen yayınlayın.",
    schedule_too_soon: "En az {{limit}} dakika sonrası için bir saat seçin.",
    schedule_too_late: "Önümüzdeki {{limit}} gün içinde bir zaman seçin.",
    nonexistent_local_time: "O gece saatler ileri alındığı için bu saat yok. Başka bir saat seçin.",
  },
};
