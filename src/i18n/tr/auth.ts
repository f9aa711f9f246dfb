import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  title: "Vitrin'e giriş yapın",
  subtitle: "Bayinizin Instagram, Facebook ve reklam yönetimi tek uygulamada.",
  email: "İş e-postası",
  sendCode: "E-postama kod gönder",
  codeTitle: "Kodunuz yolda",
  codeSubtitle: "10 dakika geçerli 6 haneli kodunuzu şu adrese gönderdik:",
  code: "Giriş kodu",
  codeFormat: "E-postadaki 6 haneli kodu girin.",
  signIn: "Giriş yap",
  resendCode: "Yeni kod gönder",
  codeResent: "Yeni kod gönderildi.",
  changeEmail: "Başka bir e-posta kullan",
  or: "veya",
  passkey: {
    use: "Geçiş anahtarı kullan",
    add: "Geçiş anahtarı ekle",
    added: "Geçiş anahtarı eklendi",
    notNow: "Şimdi değil",
    offerTitle: "Daha hızlı giriş yapın",
    explanation:
      "Geçiş anahtarı ekleyin; kod beklemeden yüzünüz, parmak iziniz veya ekran kilidinizle giriş yapın.",
    signInFailed: "Geçiş anahtarı kullanılamadı. Bunun yerine e-posta koduyla giriş yapın.",
    registrationFailed:
      "Geçiş anahtarı eklenemedi. Bu telefonda zaten bir tane olabilir veya ekran kilidi kapalı olabilir.",
  },
  errors: {
    passkey_invalid: "Geçiş anahtarı doğrulanamadı. Lütfen tekrar deneyin.",
    passkey_not_found: "Bu geçiş anahtarı kaldırılmış. E-posta koduyla giriş yapın.",
    account_not_found: "Hesap bulunamadı; genel merkezinizle iletişime geçin.",
    code_incorrect: "Kod hatalı. Kontrol edip tekrar deneyin.",
    code_expired: "Bu kod artık geçerli değil. Yeni bir kod isteyin.",
  },
};
