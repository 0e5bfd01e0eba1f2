import {displayName} from '../accounts/schemas.js';
import {choice, email, id, z} from '../fields.js';
import {STAFF_LANGUAGES} from './vocabulary.js';

export const staffSchema = z.object({
  displayName,
  placeId: id,
  preferredLanguage: choice(STAFF_LANGUAGES).optional(),
});

export const invitationSchema = z.object({
  email,
  ...staffSchema.shape,
  // Says that a traveler's account may become a staff account.
  confirm: z.boolean().optional(),
});
