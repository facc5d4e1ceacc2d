import type { ReactElement, ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  /** Names the row in the accessibility label of its Delete button. */
  itemName: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button on a left swipe. The screen must also offer deletion without a swipe. */
export function SwipeableRow({ itemName, onDelete, children }: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={`Delete ${itemName}`}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" color="negative" />
          <AppText variant="captionBold" color="negative">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  deleteButton: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.negativeSurface,
  },
}));
