import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// navigation/routes.ts declares the global list. `Pick` turns the interface into the type that the library needs.
type RootRoutes = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

/** `useNavigation` with the root stack's methods, such as `push` and `popTo`. */
export function useAppNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
