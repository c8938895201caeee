import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lets the next navigation remove the screen without confirmation; call it after a save. */
  allowRemoval: () => void;
}

/** Blocks the screen's removal while `hasUnsavedInput`. Pass the result to `DiscardSheet`. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
  };
}
