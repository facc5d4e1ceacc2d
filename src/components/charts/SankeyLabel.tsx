import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { BAR_WIDTH, type PositionedNode } from './sankeyLayout';

const TEXT_PROPS = { maxFontSizeMultiplier: MAXIMUM_GRAPHIC_FONT_SCALE };

interface SankeyLabelProps {
  placed: PositionedNode;
  isExpanded?: boolean;
}

/** A node's name and amount as native text, which is a button when the node has `onPress`. */
export function SankeyLabel({ placed, isExpanded }: SankeyLabelProps): ReactElement {
  const { node, x, label, ribbonStart } = placed;
  const boxProps = {
    accessible: true,
    'aria-label': `${node.label}, ${node.valueText}`,
    style: [styles.box, label, { left: x }, ribbonStart && styles.besideBar],
    children: (
      <>
        <AppText {...TEXT_PROPS} variant="label" numberOfLines={2} style={styles.name}>
          {node.label}
        </AppText>
        <AppText {...TEXT_PROPS} variant="axis" color="textSecondary">
          {node.valueText}
        </AppText>
      </>
    ),
  };
  if (!node.onPress) return <View {...boxProps} />;
  return <Touchable {...boxProps} aria-expanded={isExpanded} onPress={node.onPress} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', justifyContent: 'center' },
  besideBar: { paddingLeft: BAR_WIDTH + 5 },
  name: { flexShrink: 0, fontSize: 12, lineHeight: 15 },
});
