import { AccessibilityInfo } from 'react-native';

import { useToastStore, type Toast } from '@/state/toastStore';

import { playHaptic } from './haptics';

export function useShowToast(): (toast: Toast) => void {
  const store = useToastStore();
  return (toast) => {
    playHaptic(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    store.setState({ toast, shownAtMs: performance.now() });
  };
}
