import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Row } from './Row';
import { Surface } from './Surface';

interface NavigationTileProps {
  title: string;
  subtitle: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  onPress: () => void;
}

/** A card that opens a screen. Two fit in a `GridRow`. */
export function NavigationTile({
  title,
  subtitle,
  icon,
  leading,
  onPress,
}: NavigationTileProps): ReactElement {
  return (
    <Surface accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      <Row align="flex-start" justify="space-between">
        {leading ?? <LeadingIcon icon={icon} />}
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      <Column>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
