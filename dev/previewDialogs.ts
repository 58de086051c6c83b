import type { Dialogs } from '../src/services/dialogs';
import { fontFamilies, palettes } from '../src/ui/tokens';

const TOAST_DURATION_MS = 2000;
const TOAST_STYLE = `
  position: fixed; bottom: 96px; left: 50%; transform: translateX(-50%); z-index: 10000;
  padding: 12px 16px; pointer-events: none; font: 14px ${fontFamilies.semibold};
  background: ${palettes.dark.surface}; color: ${palettes.dark.textPrimary};
`;

export function createPreviewDialogs(): Dialogs {
  return {
    showAlert: ({ title, message }) => window.alert(`${title}\n\n${message}`),
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    showToast(text) {
      const toast = document.createElement('div');
      toast.role = 'status';
      toast.textContent = text;
      toast.style.cssText = TOAST_STYLE;
      document.body.append(toast);
      setTimeout(() => toast.remove(), TOAST_DURATION_MS);
    },
  };
}
