import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { MINIMUM_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';

import { AppText } from './AppText';
import { Column } from './Column';
import type { FieldLabelProps } from './FieldFrame';
import { Row } from './Row';
import { useOptimisticValue } from './useOptimisticValue';

export function SwitchField({
  label,
  hint,
  value,
  onChange,
}: FieldBinding<boolean> & FieldLabelProps): ReactElement {
  const { colors } = useTheme();
  const [isOn, setIsOn] = useOptimisticValue(value, onChange);
  return (
    <Row gap="md" style={styles.field}>
      <Column fills>
        <AppText aria-hidden variant="rowTitle">
          {label}
        </AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </Column>
      <Switch
        // A native Switch ignores aria-label.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={setIsOn}
        thumbColor={LIGHT_COLORS.surface}
        trackColor={{ false: colors.borderStrong, true: colors.positiveFill }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { minHeight: MINIMUM_TOUCH_SIZE } });
