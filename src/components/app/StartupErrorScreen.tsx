import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { EmptyState } from '../ui/EmptyState';

export function StartupErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="Longtally didn’t start"
        message="Your data hasn’t changed. If this keeps happening, free some space on your phone and update the app."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
