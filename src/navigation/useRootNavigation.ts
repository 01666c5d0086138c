import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './routes';

/** Also works in a tab's screen, whose navigator passes stack actions up to the root stack. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
