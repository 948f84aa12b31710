export default {
  tagline: 'Live offers and orders, between buyers and their suppliers.',
  arrival: {
    invitation: 'You are invited to trade here. Sign in with the address that the invitation was sent to.',
    companyLink:
      'Sign in to trade with the company that shared this link. If you are new here, your e-mail address is enough.',
  },
  email: 'E-mail',
  emailHint: 'We mail you a code. There is no password.',
  code: 'Code',
  signIn: 'Sign in',
  signOut: 'Sign out',
  codeSent: 'We sent a code to {{email}}. It is good for 10 minutes.',
  mailNotSent: 'This server sends no mail. The code for {{email}} is on its terminal and in its outbox folder.',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherEmail: 'Use another address',
  offline: "Can't sign in offline",
  accountFailed: 'Your account could not be loaded',
  signedInAs: 'Signed in as {{email}}',
  demo: {
    title: 'Demo',
    hint: 'The companies and prices are invented, and nothing is kept.',
    buyer: 'Try as a buyer',
    supplier: 'Try as a supplier',
    newcomer: 'Try as a newcomer',
  },
};
