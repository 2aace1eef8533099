export const DEMO_LOGIN = {
  email: 'demo@example.com',
  password: 'demo-account',
  encryptionPassword: 'demo-encryption',
};
