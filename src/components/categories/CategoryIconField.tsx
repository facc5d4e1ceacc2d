import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import { DEFAULT_CATEGORIES } from '@/lib/categories/defaultCategories';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { getCategoryIcon } from './getCategoryIcon';

const ICON_NAMES: IconName[] = [
  'pricetag-outline',
  ...DEFAULT_CATEGORIES.map(getCategoryIcon),
  'restaurant-outline',
  'shirt-outline',
  'leaf-outline',
  'heart-outline',
];

export function CategoryIconField({ value, onChange }: FieldBinding<string>): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <AppText variant="caption">Icon</AppText>
      <Row wraps role="radiogroup" aria-label="Icon">
        {ICON_NAMES.map((iconName) => {
          const isSelected = iconName === value;
          return (
            <Touchable
              key={iconName}
              role="radio"
              aria-label={iconName.replace('-outline', '').replaceAll('-', ' ')}
              aria-checked={isSelected}
              onPress={() => onChange(iconName)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
              ]}
            >
              <Icon name={iconName} color={isSelected ? 'onPrimary' : 'textSecondary'} />
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
