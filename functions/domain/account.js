import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;

export const UNITS = ['km', 'mi'];
export const THEMES = ['system', 'light', 'dark'];

/** A null `locale` or `units` follows the device. */
export const DEFAULT_SETTINGS = {
  locale: null,
  units: null,
  theme: 'system',
  diagnosticsOptIn: true,
};

// Each message is the translation key of the sentence that a form shows.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'account.validation.emailInvalid')
  .pipe(z.email('account.validation.emailInvalid'));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'account.validation.nameRequired')
  .max(MAX_DISPLAY_NAME_LENGTH);

export const currentPasswordSchema = z.string().min(1, 'account.validation.passwordRequired');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'account.validation.passwordTooShort');

/** The fields of `users/{uid}` that its owner may change. firestore.rules repeats these limits. */
export const editableProfileSchema = z.strictObject({
  displayName: displayNameSchema,
  locale: z
    .string()
    .regex(/^[a-z]{2}$/)
    .nullable(),
  units: z.enum(UNITS).nullable(),
  theme: z.enum(THEMES),
  diagnosticsOptIn: z.boolean(),
});
