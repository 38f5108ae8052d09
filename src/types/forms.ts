import type { z } from 'zod/v3';

import type * as schemas from '../rules/schemas/forms';

/** `avatarPath` is the absolute path of the stored avatar or of a newly picked photo. */
export type FriendFormValues = z.output<
  ReturnType<typeof schemas.createFriendFormSchema>
>;
export type DateFormValues = z.output<
  ReturnType<typeof schemas.createDateFormSchema>
>;
export type NudgeFormValues = z.output<
  ReturnType<typeof schemas.createNudgeFormSchema>
>;
export type CatchUpFormValues = z.output<
  ReturnType<typeof schemas.createCatchUpFormSchema>
>;
export type CaptureFormValues = z.output<
  ReturnType<typeof schemas.createCaptureFormSchema>
>;
export type NoteFormValues = z.output<typeof schemas.noteFormSchema>;
export type PhotoFormValues = z.output<typeof schemas.photoFormSchema>;
export type GiftFormValues = z.output<typeof schemas.giftFormSchema>;
export type DossierFormValues = z.output<typeof schemas.dossierFormSchema>;

/** A form picks the id of a new record when it opens, so that saving twice writes one record. */
export interface RecordKey {
  id: string;
  friendId: string;
}
