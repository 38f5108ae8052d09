import type {
  AuthenticationResult,
  Biometrics,
} from '../../src/platform/biometrics';
import type { DeviceOptions } from './deviceOptions';

const PROMPT_BUTTONS: [string, AuthenticationResult][] = [
  ['Match', 'success'],
  ["Don't match", 'failure'],
  ['Cancel', 'cancelled'],
];

function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  return new Promise(resolve => {
    const dialog = Object.assign(document.createElement('dialog'), {
      className: 'system-prompt',
      ariaLabel: 'Simulated biometric prompt',
    });
    const finishPrompt = (result: AuthenticationResult): void => {
      dialog.remove();
      resolve(result);
    };
    dialog.append(
      Object.assign(document.createElement('p'), {
        textContent: `Simulated face scan: ${promptMessage}`,
      }),
      ...PROMPT_BUTTONS.map(([textContent, result]) =>
        Object.assign(document.createElement('button'), {
          textContent,
          onclick: () => finishPrompt(result),
        }),
      ),
    );
    dialog.addEventListener('cancel', () => finishPrompt('cancelled'));
    document.body.append(dialog);
    dialog.showModal();
  });
}

export function createBrowserBiometrics(options: DeviceOptions): Biometrics {
  return {
    hasEnrolledBiometrics: async () => options.biometrics !== 'none',
    async authenticate(promptMessage) {
      const results = {
        pass: 'success',
        fail: 'failure',
        none: 'noPasscode',
      } as const;
      return options.biometrics === 'ask'
        ? showPrompt(promptMessage)
        : results[options.biometrics];
    },
  };
}
