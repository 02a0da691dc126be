export const account = {
  signIn: {
    headline: 'Keep your library on every device',
    intro: 'No password: we send you a code. New accounts start with {{count}} days free.',
    offline: 'Offline – connect to sign in',
    email: {
      label: 'E-mail address',
      select: 'Use e-mail instead',
      sent: 'Check your e-mail',
      change: 'Change address',
    },
    phoneNumber: {
      label: 'Phone number',
      select: 'Use a text message instead',
      sent: 'Check your messages',
      change: 'Change number',
    },
    sendCode: 'Send code',
    codeSent: 'We sent a code to {{address}}. It works for {{minutes}} minutes.',
    codeLabel: '{{length}}-digit code',
    submitCode: 'Continue',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way',
  },
} as const;
