import * as z from 'zod';
import { emailField, idField, line, orBlank } from '../records/fields';
import { syncedFields } from '../records/record';

export const logoLimits = {
  bytes: 2 * 1024 * 1024,
  mimes: ['image/png', 'image/jpeg', 'image/webp'],
  message: 'Choose a PNG, JPEG or WebP up to 2 MB',
};

/** An agency's careers page and board feeds. Its id is the agency's. */
export const feedSettingsSchema = z.object({
  ...syncedFields('feedSettings'),
  color: z.string(),
  logoFileId: z.string().nullable(),
  intro: z.string(),
  privacyUrl: z.string().nullable(),
  indeed: z.boolean(),
  linkedin: z.boolean(),
  adzuna: z.boolean(),
  boardEmail: z.string().nullable(),
  linkedInCompanyId: z.string().nullable(),
});

export type FeedSettings = z.infer<typeof feedSettingsSchema>;

const webAddressMessage = 'Enter an address that starts with https://';

export const webAddressField = line(2_000, webAddressMessage)
  .regex(/^https?:\/\/\S+$/i, webAddressMessage)
  .pipe(z.url(webAddressMessage));

const choicesSchema = z.object({
  color: line()
    .toUpperCase()
    .overwrite(color => color.replace(/^#?/, '#'))
    .regex(/^#[\dA-F]{6}$/, 'Enter a colour such as #2563EB'),
  logoFileId: idField().nullable(),
  intro: line(300),
  privacyUrl: orBlank(webAddressField),
  indeed: z.boolean(),
  linkedin: z.boolean(),
  adzuna: z.boolean(),
  boardEmail: orBlank(emailField),
  linkedInCompanyId: orBlank(line(20).regex(/^\d+$/, 'Enter digits only')),
});

export type FeedChoices = z.infer<typeof choicesSchema>;

export const feedSettingsPatchSchema = choicesSchema.partial();

export const defaultFeedChoices: FeedChoices = {
  color: '#2563EB',
  logoFileId: null,
  intro: '',
  privacyUrl: null,
  indeed: true,
  linkedin: true,
  adzuna: true,
  boardEmail: null,
  linkedInCompanyId: null,
};
