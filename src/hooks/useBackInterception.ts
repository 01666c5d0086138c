import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, going back calls `onBack` with the action, and does not leave the screen. */
export function useBackInterception(
  isActive: boolean,
  onBack?: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    // The back button and the swipe send these two. A finished task leaves with another action.
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack?.(action);
    else navigation.dispatch(action);
  });
}
