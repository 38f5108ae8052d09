export interface LabelledValue {
  /** Lower-case label from the address book, such as `mobile` or `home`. */
  label: string;
  value: string;
}

export interface DeviceContact {
  displayName: string | null;
  givenName: string | null;
  middleName: string | null;
  familyName: string | null;
  company: string | null;
  /** `month` runs from 1 to 12. */
  birthday: { month: number; day: number; year: number | null } | null;
  phones: LabelledValue[];
  emails: LabelledValue[];
  /** Opaque reference for `readPhotoBase64`, or null if the contact has no photo. */
  photoReference: string | null;
}

/** Read-only access to the address book. The caller must hold the contacts permission. */
export interface Contacts {
  listContacts(): Promise<DeviceContact[]>;
  readPhotoBase64(photoReference: string): Promise<string>;
}
