import {
  createAccount,
  createUnverifiedRegistration,
  generateEmailAddress,
  NEW_PASSWORD,
  requestResetCode,
  TEST_PASSWORD,
} from '../../testing/account-fixtures';

import type { SampleFactories } from './sample-request';

async function createRefreshTokenSample() {
  const { tokens } = await createAccount();
  return { body: { refreshToken: tokens.refreshToken } };
}

export const PUBLIC_SAMPLES: SampleFactories = {
  'GET /health': async () => ({}),
  'GET /openapi.json': async () => ({}),
  'POST /auth/register': async () => ({
    body: {
      email: generateEmailAddress(),
      password: TEST_PASSWORD,
      displayName: 'ผู้เช่าทดสอบ',
      phone: '080-000-0000',
      locale: 'th',
    },
  }),
  'POST /auth/verify': async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    return { body: { registrationId, verificationCode: code } };
  },
  'POST /auth/resend': async () => {
    const { registrationId } = await createUnverifiedRegistration();
    return { body: { registrationId } };
  },
  'POST /auth/login': async () => {
    const { email } = await createAccount();
    return { body: { email, password: TEST_PASSWORD } };
  },
  'POST /auth/refresh': createRefreshTokenSample,
  'POST /auth/logout': createRefreshTokenSample,
  'POST /auth/forgot': async () => ({ body: { email: generateEmailAddress() } }),
  'POST /auth/reset': async () => {
    const { email } = await createAccount();
    return { body: { email, resetCode: await requestResetCode(email), password: NEW_PASSWORD } };
  },
};
