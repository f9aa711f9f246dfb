import type { calendar as english } from "../en/calendar";

export const calendar: typeof english = {
  views: { month: "Ay", week: "Hafta" },
  previous: { month: "Önceki ay", week: "Önceki hafta" },
  next: { month: "Sonraki ay", week: "Sonraki hafta" },
  reschedule: "Yeniden planla: {{title}}",
  dropHint: "Taşımak istediğiniz güne bırakın",
  move: {
    title: "Onaya gönderilsin mi?",
    message: "Yayın zamanı {{time}} olacak ve içerik yeniden genel merkezin onayına gidecek.",
    confirm: "Taşı ve gönder",
    saving: "Taşınıyor…",
    done: "Yeni zaman: {{time}}",
    submitted: "{{time}} için onaya gönderildi",
  },
  empty: {
    day: "Bu tarihte içerik yok",
    week: "Bu hafta içerik yok",
    message: "Tarihi belirlenen gönderi, hikâye ve Reels içerikleri burada görünür.",
  },
};
