import type { ComponentType } from 'react';

export interface GradientProps {
  topColor: string;
  bottomColor: string;
}

/** A vertical gradient that fills its parent absolutely, has no children and ignores touches. */
export type GradientComponent = ComponentType<GradientProps>;

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** Accessible name of the control. */
  label: string;
  /** Latest selectable day, `YYYY-MM-DD`. Date mode only. */
  maximumDay?: string;
  isDark: boolean;
  /** Receives the selection in the format of `value`. A dialog calls it once, on confirmation. */
  onChange(value: string): void;
  /** Called when a dialog closes without a selection. */
  onDismiss(): void;
}

export interface DatePickerFacility {
  /** `inline` renders a control; `dialog` renders nothing and shows a system dialog while mounted. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
