import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParamList = {
  Notes: undefined;
  Wallet: undefined;
  Tools: undefined;
  Reminders: undefined;
};

export type TabName = keyof TabParamList;

/** Every stack route. `app/navigation/routes` fills the global interface from each area's routes. */
export type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** Screens by route name. Each is a getter, so that Metro evaluates its module on first use. */
export type ScreenRegistry<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: () => ComponentType<ScreenProps<Name>>;
};
