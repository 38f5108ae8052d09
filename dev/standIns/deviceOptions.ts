/** The values that `preview.set` accepts. */
export const DEVICE_OPTION_VALUES = {
  notifications: ['granted', 'denied'],
  camera: ['granted', 'denied'],
  photos: ['granted', 'denied'],
  contacts: ['granted', 'denied'],
  alarms: ['notApplicable', 'granted', 'denied'],
  biometrics: ['ask', 'pass', 'fail', 'none'],
  key: ['readable', 'unreadable'],
  disk: ['working', 'full', 'unreadable'],
} as const;

export type DeviceOptions = {
  -readonly [Name in keyof typeof DEVICE_OPTION_VALUES]: (typeof DEVICE_OPTION_VALUES)[Name][number];
};

export const DEFAULT_DEVICE_OPTIONS: DeviceOptions = {
  notifications: 'granted',
  camera: 'granted',
  photos: 'granted',
  contacts: 'granted',
  alarms: 'notApplicable',
  biometrics: 'ask',
  key: 'readable',
  disk: 'working',
};
