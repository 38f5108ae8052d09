import { useMemo } from 'react';

import MessageSheet, {
  type MessageContent,
} from '../components/overlay/MessageSheet';
import OptionSheet, {
  type SheetOption,
} from '../components/overlay/OptionSheet';
import ProgressSheet from '../components/overlay/ProgressSheet';
import TypedConfirmationSheet from '../components/overlay/TypedConfirmationSheet';
import { useOverlay, type OverlayController } from '../context/overlayContext';
import { Observable } from '../rules/observable';
import type { ProgressListener } from '../services/context';

function createDialogs(overlay: OverlayController) {
  return {
    /** Resolves with true if the user presses the `confirmLabel` button. */
    async showMessage(content: MessageContent): Promise<boolean> {
      return (
        (await overlay.openOverlay<true>(close => (
          <MessageSheet {...content} onClose={close} />
        )).result) ?? false
      );
    },

    /** Resolves with true once the user has typed DELETE and confirmed. */
    async confirmErasure(
      content: Required<Omit<MessageContent, 'cancelLabel' | 'isDestructive'>>,
    ): Promise<boolean> {
      return (
        (await overlay.openOverlay<true>(close => (
          <TypedConfirmationSheet {...content} onClose={close} />
        )).result) ?? false
      );
    },

    chooseOption<Value>(
      title: string,
      options: SheetOption<Value>[],
    ): Promise<Value | undefined> {
      return overlay.openOverlay<Value>(close => (
        <OptionSheet title={title} options={options} onClose={close} />
      )).result;
    },

    async runWithProgress<Result>(
      title: string,
      task: (onProgress: ProgressListener) => Promise<Result>,
    ): Promise<Result> {
      const percent = new Observable(0);
      const { close } = overlay.openOverlay(() => (
        <ProgressSheet title={title} percent={percent} />
      ));
      try {
        // Lets the sheet render before `task` occupies the JavaScript thread.
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        return await task(fraction =>
          percent.setValue(Math.round(fraction * 100)),
        );
      } finally {
        close();
      }
    },
  };
}

export function useDialogs() {
  const overlay = useOverlay();
  return useMemo(() => createDialogs(overlay), [overlay]);
}
