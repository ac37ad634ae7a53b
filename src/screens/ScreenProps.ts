import type { Route } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList & ReactNavigation.TabParamList;

export interface ScreenProps<Name extends keyof Routes> {
  route: Route<Name, Routes[Name]>;
}
