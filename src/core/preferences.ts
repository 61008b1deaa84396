import * as z from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  /** ISO 4217 code. It labels amounts and never converts them. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  unitSystem: z.enum(['metric', 'imperial']),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type ThemePreference = Preferences['theme'];
export type UnitSystem = Preferences['unitSystem'];
