import { z } from 'zod';

import { parseDigitCode, parseEmail, parseExistingPassword, parseNewPassword } from '../input';
import { RESET_CODE_LENGTH, VERIFICATION_CODE_LENGTH } from '../limits';

import { createInputSchema, idSchema, nameInputSchema, phoneInputSchema } from './common';
import { localeSchema } from './user';

const emailInputSchema = createInputSchema(parseEmail);
const newPasswordInputSchema = createInputSchema(parseNewPassword);

export const registerSchema = z.object({
  email: emailInputSchema,
  password: newPasswordInputSchema,
  displayName: nameInputSchema,
  phone: phoneInputSchema.optional(),
  locale: localeSchema.default('th'),
});
export type RegisterBody = z.input<typeof registerSchema>;
export type RegisterInput = z.output<typeof registerSchema>;

export const registrationSchema = z.object({ registrationId: idSchema });
export type Registration = z.input<typeof registrationSchema>;

export const verifySchema = registrationSchema.extend({
  verificationCode: createInputSchema((input) => parseDigitCode(input, VERIFICATION_CODE_LENGTH)),
});
export type VerifyBody = z.input<typeof verifySchema>;
export type VerifyInput = z.output<typeof verifySchema>;

export const loginSchema = z.object({
  email: emailInputSchema,
  password: createInputSchema(parseExistingPassword),
});
export type LoginBody = z.input<typeof loginSchema>;
export type LoginInput = z.output<typeof loginSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(2000) });

export const tokenPairSchema = z.object({
  accessToken: z.string().describe('A JWT. `sub` is the user id and `exp` is the expiry.'),
  refreshToken: z.string(),
});
export type TokenPair = z.input<typeof tokenPairSchema>;

export const forgotPasswordSchema = z.object({ email: emailInputSchema });

export const resetPasswordSchema = z.object({
  email: emailInputSchema,
  resetCode: createInputSchema((input) => parseDigitCode(input, RESET_CODE_LENGTH)),
  password: newPasswordInputSchema,
});
export type ResetPasswordBody = z.input<typeof resetPasswordSchema>;
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;

export const acceptedSchema = z.object({}).describe('The same whether or not the address has an account.');
