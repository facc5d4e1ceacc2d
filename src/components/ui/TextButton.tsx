import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';

import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  icon,
  onPress,
  color = 'info',
}: Action & { color?: ColorToken }): ReactElement {
  return (
    <Touchable aria-label={label} hitSlop={13} onPress={onPress}>
      <Row gap="xs">
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}
