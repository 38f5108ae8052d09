import { Platform } from 'react-native';

import { hasDoneAction } from '../../rules/reminders/notificationId';
import { AndroidCategory, AndroidStyle, type Notification } from './notifee';
import {
  ANDROID_CHANNEL_ID,
  DEFAULT_ACTION_ID,
  DONE_ACTION,
  IOS_DONE_CATEGORY_ID,
} from './notificationSetup';

const ANDROID_SMALL_ICON = 'ic_notification';
const ANDROID_ICON_COLOR = '#A8412B';

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** Notifee parses every text field as HTML on Android. */
function buildAndroidContent(
  id: string,
  title: string,
  body: string,
): Notification {
  const bodyHtml = escapeHtml(body);
  return {
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      channelId: ANDROID_CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: ANDROID_SMALL_ICON,
      color: ANDROID_ICON_COLOR,
      // Notifee rejects a big-text style with empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: bodyHtml } : undefined,
      pressAction: { id: DEFAULT_ACTION_ID },
      actions: hasDoneAction(id)
        ? [{ title: DONE_ACTION.title, pressAction: { id: DONE_ACTION.id } }]
        : [],
    },
  };
}

function buildIosContent(
  id: string,
  title: string,
  body: string,
): Notification {
  return {
    title,
    body,
    ios: {
      sound: 'default',
      ...(hasDoneAction(id) && { categoryId: IOS_DONE_CATEGORY_ID }),
    },
  };
}

export function buildNotification(
  id: string,
  title: string,
  body: string,
): Notification {
  const buildContent =
    Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  return { id, data: { title, body }, ...buildContent(id, title, body) };
}

/** Returns the `title` and `body` that were passed to `buildNotification`. */
export function getOriginalText({ data }: Notification): {
  title: string;
  body: string;
} {
  return { title: String(data?.title ?? ''), body: String(data?.body ?? '') };
}
