import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  CatchUp,
  DossierEntry,
  DossierSection,
  Friend,
  GiftIdea,
  Note,
  Nudge,
  Photo,
  SpecialDate,
} from './records';

export type MainTabParams = Record<
  'Circle' | 'Reminders' | 'Settings',
  undefined
>;

export type FriendTabName =
  | 'Overview'
  | 'Notes'
  | 'Scrapbook'
  | 'Dossier'
  | 'Gifts'
  | 'Dates';
export type FriendTabParams = Record<FriendTabName, undefined>;

/** `record` supplies the initial values of an edit. Without it, the form adds a record. */
type RecordFormParams<Item> = { friendId: string; record?: Item };

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  DueNow: undefined;
  Friend: { friendId: string; initialTab?: FriendTabName };
  FriendForm: { record?: Friend };
  CatchUpForm: RecordFormParams<CatchUp>;
  NoteForm: RecordFormParams<Note>;
  /** `imagePath` is the stored file of `record`, or a newly picked photo. */
  PhotoForm: RecordFormParams<Photo> & { imagePath: string };
  DossierForm: RecordFormParams<DossierEntry> & {
    section?: DossierSection;
    presetKey?: string;
  };
  GiftForm: RecordFormParams<GiftIdea>;
  DateForm: RecordFormParams<SpecialDate> & { hasBirthday: boolean };
  NudgeForm: RecordFormParams<Nudge>;
  QuickCapture: undefined;
  ContactImport: undefined;
  NotificationSettings: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
