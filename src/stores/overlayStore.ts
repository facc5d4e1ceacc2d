import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The content of each open sheet and dialog, in stacking order. */
export const useOverlayStore = create<{ overlays: ReadonlyMap<string, ReactNode> }>()(() => ({
  overlays: new Map(),
}));

export function setOverlay(id: string, content: ReactNode): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, content) }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
  }));
}
