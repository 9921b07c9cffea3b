export const METHOD_NAMES = {
  passkey: 'Passkey',
  sso: 'Single sign-on',
  password: 'Password and code',
};
