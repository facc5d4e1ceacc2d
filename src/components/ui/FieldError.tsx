import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={15} color="negative" />
      <AppText variant="caption" color="negative" role="alert">
        {message}
      </AppText>
    </Row>
  );
}
