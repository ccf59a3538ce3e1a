import { z } from 'zod';
import { LOCALES } from './locales.js';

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

export function pickSettings({ locale, units, theme, diagnosticsOptIn }) {
  return { locale, units, theme, diagnosticsOptIn };
}

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const currentPasswordSchema = z.string().min(1);

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH);

/** The fields of `users/{uid}` that its owner may change. firestore.rules repeats these limits. */
export const editableProfileSchema = z.strictObject({
  displayName: displayNameSchema,
  locale: z.enum(LOCALES).nullable(),
  units: z.enum(UNITS).nullable(),
  theme: z.enum(THEMES),
  diagnosticsOptIn: z.boolean(),
});
