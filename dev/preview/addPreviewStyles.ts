/** react-native-web ignores `thumbColor` while a switch is on. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'div:has(+ input[role="switch"]) { background-color: white !important }';
  document.head.append(style);
}
