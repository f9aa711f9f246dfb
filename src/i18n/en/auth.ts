export const auth = {
  title: "Sign in to Vitrin",
  subtitle: "Your dealership's Instagram, Facebook and ads in one place.",
  email: "Work email",
  sendCode: "Email me a code",
  codeTitle: "Check your email",
  codeSubtitle: "Your 6-digit code is valid for 10 minutes.\nWe sent it to:",
  code: "Sign-in code",
  codeFormat: "Enter the 6 digits from the email.",
  signIn: "Sign in",
  resendCode: "Send a new code",
  codeResent: "A new code is on its way.",
  changeEmail: "Use another email",
  or: "or",
  passkey: {
    use: "Use a passkey",
    add: "Add a passkey",
    added: "Passkey added",
    notNow: "Not now",
    offerTitle: "Sign in faster next time",
    explanation:
      "With a passkey, your face, fingerprint or screen lock signs you in. No code needed.",
    signInFailed: "No passkey could be used on this phone. Sign in with an emailed code.",
    registrationFailed:
      "The passkey was not added. This phone may already have one, or may have no screen lock.",
  },
  errors: {
    passkey_invalid: "The passkey could not be verified. Please try again.",
    passkey_not_found: "This passkey was removed. Sign in with an emailed code.",
    account_not_found: "No account found; contact your headquarters.",
    code_incorrect: "That code is not correct. Check the email and try again.",
    code_expired: "That code is no longer valid. Ask for a new one.",
  },
};
