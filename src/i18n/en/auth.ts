export const auth = {
  title: "Sign in to Vitrin",
  subtitle: "Your dealership's Instagram, Facebook and ads in one place.",
  email: "Work email",
  sendCode: "Email me a code",
  codeTitle: "Check your email",
  codeSubtitle: "We sent a 6-digit code to {{email}}. It is valid for 10 minutes.",
  code: "Sign-in code",
  codeFormat: "Enter the 6 digits from the email.",
  signIn: "Sign in",
  resendCode: "Send a new code",
  codeResent: "A new code is on its way.",
  changeEmail: "Use another email",
  errors: {
    account_not_found: "No account found; contact your headquarters.",
    code_incorrect: "That code is not correct. Check the email and try again.",
    code_expired: "That code is no longer valid. Ask for a new one.",
  },
};
