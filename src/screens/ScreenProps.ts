import type { StaticScreenProps } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList & ReactNavigation.TabParamList;

export type ScreenProps<Name extends keyof Routes> = StaticScreenProps<Routes[Name]>;
