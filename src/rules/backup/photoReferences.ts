import type { Snapshot } from '../../types/records';

/** Returns the distinct names of the avatar and scrapbook files that `snapshot` refers to. */
export function listPhotoFileNames({ friends, photos }: Snapshot): string[] {
  return [
    ...new Set([
      ...friends.flatMap(friend => friend.avatarUri ?? []),
      ...photos.map(photo => photo.fileUri),
    ]),
  ];
}

export function renamePhotoFiles(
  snapshot: Snapshot,
  newNamesByOldName: Map<string, string>,
): Snapshot {
  const getNewName = (fileName: string): string =>
    newNamesByOldName.get(fileName) ?? fileName;
  return {
    ...snapshot,
    friends: snapshot.friends.map(friend => ({
      ...friend,
      avatarUri: friend.avatarUri && getNewName(friend.avatarUri),
    })),
    photos: snapshot.photos.map(photo => ({
      ...photo,
      fileUri: getNewName(photo.fileUri),
    })),
  };
}
