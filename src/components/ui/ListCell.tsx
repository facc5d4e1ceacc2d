import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import type { ColorToken, Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const MINIMUM_TITLE_WIDTH = 92;

export interface ListCellProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorToken;
  /** Text, optionally with `StrongText` parts. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  valueCaption?: ReactNode;
  /** A glyph at the end of the pressable area, usually `chevron-forward`. */
  accessoryIcon?: IconName;
  /** A separate control beside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListCell(props: ListCellProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    icon,
    iconTone,
    leading,
    value,
    valueColor,
    valueCaption,
    accessoryIcon,
    trailing,
    onPress,
    ...accessibilityProps
  } = props;
  const flexBasis = MINIMUM_TITLE_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <>
      {leading ?? (icon && <LeadingIcon icon={icon} tone={iconTone} />)}
      <View style={styles.body}>
        <Column style={[styles.titles, { flexBasis }]}>
          <AppText variant="rowTitle" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </Column>
        {value !== undefined && (
          <Column align="flex-end">
            <AppText variant="amount" color={valueColor}>
              {value}
            </AppText>
            {valueCaption ? <AppText variant="caption">{valueCaption}</AppText> : null}
          </Column>
        )}
      </View>
      {accessoryIcon && <Icon name={accessoryIcon} size={16} color="textMuted" />}
    </>
  );

  return (
    <Row gap="md" style={styles.cell}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // A value that leaves the titles less than their flexBasis wraps beneath them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
