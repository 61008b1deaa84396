import { useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { runUserAction } from '@/stores/runUserAction';

export interface ModalController {
  isOpen: boolean;
  open: () => void;
  /** `afterClose` runs once another modal, picker or share sheet can be presented. */
  close: (afterClose?: () => unknown) => void;
  handleDismiss: () => void;
}

export function useModal(isInitiallyOpen = false): ModalController {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const pendingAction = useRef<() => unknown>(undefined);

  function handleDismiss(): void {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    if (action) runUserAction(action);
  }

  return {
    isOpen,
    handleDismiss,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close(afterClose) {
      if (!isOpen) return;
      pendingAction.current = afterClose;
      setIsOpen(false);
      // iOS presents one view controller at a time, and is the only platform with `onDismiss`.
      if (Platform.OS !== 'ios') handleDismiss();
    },
  };
}
