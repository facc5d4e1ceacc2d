import { create } from 'zustand';

interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>()(() => ({
  message: null,
}));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
