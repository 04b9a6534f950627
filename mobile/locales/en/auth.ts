export const auth = {
  tagline: 'Pay rent, report repairs and get news from your dorm.',
  signIn: 'Sign in',
  register: 'Register',
  createAccount: 'Create account',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{length}} characters',
  passwordChanged: 'Password changed',
  sessionExpired:
    'You were signed out because your password changed or your sign-in expired. Please sign in again.',
  resend: 'Send a new code',
  resendCountdown: 'You can ask for a new code in {{seconds}} s',
  codeResent: 'Check your inbox for the new code',
  verify: {
    title: 'Check your inbox',
    message:
      'Enter the {{length}}-digit code sent to this address within {{minutes}} minutes. It may be in your spam folder.',
    code: 'Verification code',
    submit: 'Verify',
    changeEmail: 'Change e-mail',
    signInInstead: 'Sign in instead',
    pending: '{{email}} is waiting for its code.',
    resume: 'Enter code',
    registrationExpired: 'This registration has expired. Register again, or sign in if you already verified.',
  },
  forgot: {
    title: 'Forgot password',
    heading: 'Get a reset code',
    message: 'Enter the e-mail you registered with. We will send a code to set a new password.',
    submit: 'Send code',
  },
  reset: {
    title: 'Reset password',
    message:
      'If {{email}} has an account, we sent it a code of {{length}} digits. It works for {{minutes}} minutes.',
    code: 'Reset code',
    submit: 'Save and sign in',
    signInRequired: 'Password changed. Please sign in with the new one.',
  },
};
