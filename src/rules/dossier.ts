import type { DossierEntry } from '../types/records';

const NO_ALLERGY_VALUE = /^(no|none|none known|nothing|n\/a|-)?\.?$/i;

export function isAllergy(entry: DossierEntry): boolean {
  return /allerg/i.test(entry.key) && !NO_ALLERGY_VALUE.test(entry.value);
}
