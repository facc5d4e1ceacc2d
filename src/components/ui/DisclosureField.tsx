import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface DisclosureFieldProps extends FieldLabelProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isOpen?: boolean;
  onPress: () => void;
}

/** A field that opens a picker or a sheet. */
export function DisclosureField(props: DisclosureFieldProps): ReactElement {
  const {
    valueText,
    placeholder = 'Choose',
    icon = 'chevron-down',
    isOpen = false,
    onPress,
    ...labelProps
  } = props;
  return (
    <FieldFrame
      {...labelProps}
      role="button"
      aria-label={`${labelProps.label}, ${valueText ?? placeholder}`}
      aria-expanded={isOpen}
      isActive={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <AppText variant="rowTitle" color={valueText ? 'textPrimary' : 'textMuted'}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} size={16} color="textMuted" />
    </FieldFrame>
  );
}
