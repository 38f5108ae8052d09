import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
  isCentered?: boolean;
}

const ErrorText = ({ message, isCentered }: ErrorTextProps) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText
      role="alert"
      size={13}
      font="bold"
      tone="danger"
      isCentered={isCentered}
    >
      {message}
    </AppText>
  ) : null;
};

export default ErrorText;
