import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Observable } from '../rules/observable';
import { createRequiredContext } from './requiredContext';

interface Overlay {
  id: number;
  content: ReactNode;
  close(): void;
}

export interface ToastMessage {
  text: string;
  onUndo?(): void;
}

/** Holds the open sheets and the toast, which `OverlayHost` draws beneath the lock cover. */
export class OverlayController {
  readonly overlays = new Observable<Overlay[]>([]);
  readonly toast = new Observable<ToastMessage | null>(null);
  private nextId = 0;

  /** `result` resolves with the value passed to `close`, or undefined after a dismissal. */
  openOverlay<Result = never>(
    renderContent: (close: (result?: Result) => void) => ReactNode,
  ) {
    const id = this.nextId;
    this.nextId += 1;
    let resolveResult: (value: Result | undefined) => void;
    const result = new Promise<Result | undefined>(resolve => {
      resolveResult = resolve;
    });
    const close = (value?: Result): void => {
      this.overlays.setValue(
        this.overlays.getValue().filter(overlay => overlay.id !== id),
      );
      resolveResult(value);
    };

    Keyboard.dismiss();
    this.overlays.setValue([
      ...this.overlays.getValue(),
      { id, content: renderContent(close), close },
    ]);
    return { result, close };
  }

  closeAllOverlays(): void {
    this.overlays.getValue().forEach(overlay => overlay.close());
  }

  showToast(message: ToastMessage): void {
    this.toast.setValue(message);
  }

  hideToast = (): void => this.toast.setValue(null);
}

export const [OverlayContext, useOverlay] =
  createRequiredContext<OverlayController>('OverlayContext');
