import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '@/stores/overlayStore';

/** Stacks the open overlays above `children`. Screen readers see only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}
