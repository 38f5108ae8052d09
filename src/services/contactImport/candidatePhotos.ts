import { MAX_PHOTO_EDGE_PIXELS } from '../../constants/limits';
import {
  parseContactPhoto,
  type ContactPhoto,
} from '../../rules/contacts/contactPhoto';
import type { CandidatePhoto, OmissionReason } from '../../types/contactImport';
import type { ServiceContext } from '../context';
import { getPhotoPath } from '../storage/photoFiles';

async function loadPhoto(
  context: ServiceContext,
  photo: CandidatePhoto,
): Promise<ContactPhoto | null> {
  try {
    const base64 =
      photo.source === 'embedded'
        ? photo.base64
        : await context.platform.contacts.readPhotoBase64(photo.reference);
    return parseContactPhoto(atob(base64.replace(/\s/g, '')));
  } catch {
    return null;
  }
}

/** Writes a candidate's photo to app storage, or tells why it is unusable. Needs the storage lock. */
export async function storeCandidatePhoto(
  context: ServiceContext,
  candidatePhoto: CandidatePhoto,
): Promise<{ fileName: string } | { omission: OmissionReason }> {
  const photo = await loadPhoto(context, candidatePhoto);
  if (!photo) {
    return { omission: 'unreadablePhoto' };
  }
  if (photo.longEdge > MAX_PHOTO_EDGE_PIXELS) {
    return { omission: 'photoTooLarge' };
  }
  const fileName = `${context.createId()}.${photo.extension}`;
  await context.platform.files.appendBase64(
    getPhotoPath(context, fileName),
    btoa(photo.binary),
  );
  return { fileName };
}
