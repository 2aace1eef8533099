import { z } from 'zod';

import { countCharacters } from '../text';

export const MIN_ACCOUNT_PASSWORD_LENGTH = 8;
export const MIN_ENCRYPTION_PASSWORD_LENGTH = 10;

export function buildNewPasswordSchema(minLength) {
  return z
    .string()
    .refine((text) => countCharacters(text) >= minLength, `Use at least ${minLength} characters`);
}

function requireConfirmation(schema) {
  return schema.refine((values) => values.confirmation === values.newPassword, {
    path: ['confirmation'],
    message: "The passwords don't match",
  });
}

const email = z.string().trim().pipe(z.email('Enter a valid email address'));
const existingPassword = z.string().min(1, 'Enter your password');
const newEncryptionPassword = z.object({
  newPassword: buildNewPasswordSchema(MIN_ENCRYPTION_PASSWORD_LENGTH),
  confirmation: z.string(),
});

export const emailSchema = z.object({ email });
export const passwordSchema = z.object({ password: existingPassword });
export const signInSchema = z.object({ email, password: existingPassword });
export const signUpSchema = z.object({
  email,
  password: buildNewPasswordSchema(MIN_ACCOUNT_PASSWORD_LENGTH),
});
export const resetSchema = signUpSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});
export const vaultSetupSchema = requireConfirmation(
  // A failing z.literal would skip the confirmation check.
  newEncryptionPassword.extend({
    isAcknowledged: z.boolean().refine(Boolean, 'Tick the box to continue'),
  }),
);
export const changePasswordSchema = requireConfirmation(
  newEncryptionPassword.extend({ currentPassword: existingPassword }),
);
export const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'Type DELETE in capital letters'),
});
export const lockedDeletionSchema = deletionSchema.extend({ password: existingPassword });
