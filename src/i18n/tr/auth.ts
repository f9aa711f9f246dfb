import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  title: "Vitrin'e giriş yapın",
  subtitle: "Bayinizin Instagram'ı, Facebook'u ve reklamları tek yerde.",
  email: "İş e-postası",
  sendCode: "E-postama kod gönder",
  codeTitle: "E-postanızı kontrol edin",
  codeSubtitle: "{{email}} adresine 6 haneli bir kod gönderdik. Kod 10 dakika geçerli.",
  code: "Giriş kodu",
  codeFormat: "E-postadaki 6 haneli kodu girin.",
  signIn: "Giriş yap",
  resendCode: "Yeni kod gönder",
  codeResent: "Yeni kod gönderildi.",
  changeEmail: "Başka bir e-posta kullan",
  errors: {
    account_not_found: "Hesap bulunamadı; genel merkezinizle iletişime geçin.",
    code_incorrect: "Kod hatalı. E-postayı kontrol edip tekrar deneyin.",
    code_expired: "Bu kod artık geçerli değil. Yeni bir kod isteyin.",
  },
};
