import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEADING_ICON_SIZE } from '@/components/ui/LeadingIcon';
import { SCENE_SIZE } from '@/constants/goalCovers';
import { RADIUS } from '@/constants/layout';
import { useImageUri } from '@/hooks/sync/useImageUri';
import type { Goal } from '@/lib/goals/goal';

import { CoverArt } from './CoverArt';

const ICON_SIZES = { wide: 56, tile: 34, thumbnail: 20 };

interface GoalCoverProps {
  goal: Pick<Goal, 'cover' | 'imageName'>;
  size: keyof typeof ICON_SIZES;
}

/** The photo covers the drawn art, so a missing or unreadable file leaves the art visible. */
export function GoalCover({ goal, size }: GoalCoverProps): ReactElement {
  const imageUri = useImageUri(goal.imageName);
  return (
    <View aria-hidden style={styles[size]}>
      <CoverArt cover={goal.cover} iconSize={ICON_SIZES[size]} />
      {imageUri !== null && (
        // A disk cache would keep a copy of the photo after the user erases their data.
        <Image
          source={{ uri: imageUri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%', aspectRatio: SCENE_SIZE.width / SCENE_SIZE.height },
  tile: { width: '100%', aspectRatio: 4 / 3 },
  thumbnail: {
    width: LEADING_ICON_SIZE,
    height: LEADING_ICON_SIZE,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
});
