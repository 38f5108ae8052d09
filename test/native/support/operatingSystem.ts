import { Platform } from 'react-native';

export type OperatingSystem = 'ios' | 'android';

export function setOperatingSystem(operatingSystem: OperatingSystem): void {
  Platform.OS = operatingSystem;
}
