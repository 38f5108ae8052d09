import { Platform } from 'react-native';

import type { AppPlatform } from '../platform';
import AndroidDatePicker from './AndroidDatePicker';
import { appearance } from './appearance';
import { appLifecycle } from './appLifecycle';
import { archive } from './archive';
import { biometrics } from './biometrics';
import { contacts } from './contacts';
import { databaseDriver } from './databaseDriver';
import { documents } from './documents';
import { fileSystem } from './fileSystem';
import Gradient from './Gradient';
import { haptics } from './haptics';
import IosDatePicker from './IosDatePicker';
import { keyStore } from './keyStore';
import { links } from './links';
import { notificationCenter } from './notificationCenter';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { randomSource } from './randomSource';
import { reminderScheduler } from './reminderScheduler';
import { systemClock } from './systemClock';

export function createPhonePlatform(): AppPlatform {
  return {
    appearance,
    archive,
    biometrics,
    contacts,
    databaseDriver,
    datePicker:
      Platform.OS === 'ios'
        ? { presentation: 'inline', Component: IosDatePicker }
        : { presentation: 'dialog', Component: AndroidDatePicker },
    documents,
    files: fileSystem,
    Gradient,
    haptics,
    keyStore,
    lifecycle: appLifecycle,
    links,
    notificationCenter,
    permissions,
    photoPicker,
    random: randomSource,
    scheduler: reminderScheduler,
    systemClock,
  };
}
