import type { Transaction } from '../../database/database';
import {
  friendsTable,
  selectFriendSummaries,
} from '../../database/tables/friends';
import { specialDatesTable } from '../../database/tables/specialDates';
import { rescheduleCheckIn } from '../../rules/checkIns';
import { listNewDates } from '../../rules/contacts/dateMerge';
import {
  fillEmptyFields,
  staggerFirstCheckIn,
} from '../../rules/contacts/importMerge';
import { createBlankFriend } from '../../rules/recordDefaults';
import type { OmissionReason } from '../../types/contactImport';
import type { Friend, Relationship, Rhythm } from '../../types/records';
import type { ProgressListener, ServiceContext } from '../context';
import { writeFriendWithBirthday } from '../friends';
import { writeRecords } from '../recordWrites';
import { changePhotoFiles } from '../storage/photoFiles';
import { storeCandidatePhoto } from './candidatePhotos';
import type { MatchedCandidate } from './candidateSources';

export interface ImportOptions {
  /** Applies to new people only, as does `rhythm`. */
  relationship: Relationship;
  rhythm: Rhythm;
  onProgress: ProgressListener;
}

export interface ImportSummary {
  addedCount: number;
  /** People who were already in the circle. */
  matchedCount: number;
  omissions: OmissionReason[];
}

async function storeAvatars(
  context: ServiceContext,
  candidates: MatchedCandidate[],
  onProgress: ProgressListener,
) {
  const friends = await context.database.read(selectFriendSummaries);
  const idsWithAvatar = new Set<string | null>(
    friends
      .filter(friend => friend.avatarUri !== null)
      .map(friend => friend.id),
  );
  const avatarsByCandidateId = new Map<string, string>();
  const photoOmissions: OmissionReason[] = [];

  for (const [index, { id, friendId, photo }] of candidates.entries()) {
    if (photo && !idsWithAvatar.has(friendId)) {
      const result = await storeCandidatePhoto(context, photo);
      if ('fileName' in result) {
        avatarsByCandidateId.set(id, result.fileName);
      } else {
        photoOmissions.push(result.omission);
      }
    }
    onProgress((index + 1) / candidates.length);
  }
  return { avatarsByCandidateId, photoOmissions };
}

async function addNewDates(
  context: ServiceContext,
  transaction: Transaction,
  friendId: string,
  candidate: MatchedCandidate,
): Promise<void> {
  const savedDates = await specialDatesTable.selectByFriend(
    transaction,
    friendId,
  );
  for (const date of listNewDates(
    savedDates.filter(({ kind }) => kind !== 'birthday'),
    candidate.dates,
  )) {
    await specialDatesTable.saveRecord(transaction, {
      ...date,
      id: context.createId(),
      friendId,
      petName: null,
      doneFor: null,
      snoozedUntil: null,
    });
  }
}

/** Adds the new people and fills the empty fields of the others, in one transaction. */
export function importCandidates(
  context: ServiceContext,
  candidates: MatchedCandidate[],
  { relationship, rhythm, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  const today = context.clock.getToday();
  const newCandidateCount = candidates.filter(
    candidate => candidate.friendId === null,
  ).length;

  const createFriend = (
    { name, isDeceased }: MatchedCandidate,
    index: number,
  ): Friend => {
    const friend: Friend = {
      ...createBlankFriend(context.createId(), context.clock.getInstant()),
      name,
      relationship,
      status: isDeceased ? 'remembered' : 'active',
    };
    return staggerFirstCheckIn(
      rescheduleCheckIn(friend, { rhythm }, today),
      index,
      Math.max(newCandidateCount, 1),
      today,
    );
  };

  return changePhotoFiles(context, async () => {
    const { avatarsByCandidateId, photoOmissions } = await storeAvatars(
      context,
      candidates,
      fraction => onProgress(fraction / 2),
    );
    let addedCount = 0;

    await writeRecords(context, async transaction => {
      for (const [index, candidate] of candidates.entries()) {
        const saved =
          candidate.friendId === null
            ? null
            : await friendsTable.findById(transaction, candidate.friendId);
        const friend = fillEmptyFields(
          saved ?? createFriend(candidate, addedCount),
          candidate,
          today,
        );
        const avatarUri =
          friend.avatarUri ?? avatarsByCandidateId.get(candidate.id) ?? null;
        await writeFriendWithBirthday(context, transaction, {
          ...friend,
          avatarUri,
        });
        await addNewDates(context, transaction, friend.id, candidate);
        addedCount += saved ? 0 : 1;
        onProgress((1 + (index + 1) / candidates.length) / 2);
      }
    });

    return {
      addedCount,
      matchedCount: candidates.length - addedCount,
      omissions: [
        ...candidates.flatMap(candidate => candidate.omissions),
        ...photoOmissions,
      ],
    };
  });
}
