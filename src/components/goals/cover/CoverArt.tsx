import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COVER_COLORS, COVER_ICON_COLOR, SCENE_SIZE, SCENES } from '@/constants/goalCovers';
import type { Goal } from '@/lib/goals/goal';

interface CoverArtProps {
  cover: Goal['cover'];
  iconSize: number;
}

/** Fills its parent with a scene, or with a color and an icon. */
export function CoverArt({ cover, iconSize }: CoverArtProps): ReactElement {
  if (cover.kind === 'color') {
    return (
      <LinearGradient
        colors={COVER_COLORS[cover.color].background}
        start={[0, 0]}
        end={[1, 1]}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        <Ionicons
          aria-hidden
          name={`${cover.icon}-outline`}
          size={iconSize}
          color={COVER_ICON_COLOR}
        />
      </LinearGradient>
    );
  }

  const { background, layers } = SCENES[cover.scene];
  return (
    <LinearGradient colors={background} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {layers.map(([color, path], index) => (
          <Path key={index} d={path} fill={color} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
