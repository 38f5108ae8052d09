import type { Appearance } from './appearance';
import type { AppLifecycle } from './appLifecycle';
import type { Archive } from './archive';
import type { Biometrics } from './biometrics';
import type { DatePickerFacility, GradientComponent } from './components';
import type { Contacts } from './contacts';
import type { DatabaseDriver } from './databaseDriver';
import type { Documents } from './documents';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { KeyStore } from './keyStore';
import type { Links } from './links';
import type { NotificationCenter } from './notificationCenter';
import type { Permissions } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { RandomSource } from './randomSource';
import type { ReminderScheduler } from './reminderScheduler';
import type { SystemClock } from './systemClock';

/** Every device facility that the app uses. The entry point supplies the implementations. */
export interface AppPlatform {
  appearance: Appearance;
  archive: Archive;
  biometrics: Biometrics;
  contacts: Contacts;
  databaseDriver: DatabaseDriver;
  datePicker: DatePickerFacility;
  documents: Documents;
  files: FileSystem;
  Gradient: GradientComponent;
  haptics: Haptics;
  keyStore: KeyStore;
  lifecycle: AppLifecycle;
  links: Links;
  notificationCenter: NotificationCenter;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  random: RandomSource;
  scheduler: ReminderScheduler;
  systemClock: SystemClock;
}
