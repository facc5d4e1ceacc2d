import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

function renderFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Longtally" />}>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen didn’t open"
        message="Everything you saved is still here. Try again, or go back."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout` that confines a render error to its screen. */
export function wrapInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
