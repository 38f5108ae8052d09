import type { AuthenticationResult } from '../platform/biometrics';
import { AppError } from '../rules/appError';
import type { ServiceContext } from './context';
import { clearAllDeliveredNotifications } from './reminders/notificationTray';
import { readSettings, updateSettings } from './settings';

function showPrompt(
  context: ServiceContext,
  promptMessage: string,
): Promise<AuthenticationResult> {
  return context.platform.biometrics
    .authenticate(promptMessage)
    .catch(() => 'failure');
}

function createAuthenticationError(): AppError {
  return new AppError(
    'authenticationFailed',
    "We couldn't confirm it's you, so nothing changed.",
  );
}

/** Without a device passcode no prompt can succeed, so `noPasscode` turns the lock off. */
export async function authenticateOwner(
  context: ServiceContext,
  promptMessage: string,
): Promise<AuthenticationResult> {
  const result = await showPrompt(context, promptMessage);
  if (result === 'noPasscode') {
    await updateSettings(context, { lockEnabled: false });
  }
  return result;
}

/** With the lock on, prompts and throws unless the owner is confirmed. */
export async function requireOwner(
  context: ServiceContext,
  promptMessage: string,
): Promise<void> {
  if (!(await readSettings(context)).lockEnabled) {
    return;
  }
  const result = await authenticateOwner(context, promptMessage);
  if (result === 'failure' || result === 'cancelled') {
    throw createAuthenticationError();
  }
}

export async function setLockEnabled(
  context: ServiceContext,
  lockEnabled: boolean,
): Promise<void> {
  if (!lockEnabled) {
    await requireOwner(context, 'Turn off the lock');
    await updateSettings(context, { lockEnabled });
    return;
  }
  if ((await showPrompt(context, 'Turn on the lock')) !== 'success') {
    throw createAuthenticationError();
  }
  await updateSettings(context, { lockEnabled, hideNames: true });
  await clearAllDeliveredNotifications(context.platform);
}

export async function setHideNames(
  context: ServiceContext,
  hideNames: boolean,
): Promise<void> {
  if (!hideNames) {
    await requireOwner(context, 'Show names in notifications');
  }
  await updateSettings(context, { hideNames });
  if (hideNames) {
    await clearAllDeliveredNotifications(context.platform);
  }
}

export async function canOfferLock(context: ServiceContext): Promise<boolean> {
  return (
    !(await readSettings(context)).lockEnabled &&
    context.platform.biometrics.hasEnrolledBiometrics()
  );
}
