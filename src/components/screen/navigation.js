import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';

export const useIsTab = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

export function useGoHome() {
  const navigation = useNavigation();
  return () => navigation.reset({routes: [{name: 'Home'}]});
}

/** Gives `goToTab(name)`, which works from any screen. */
export function useGoToTab() {
  const navigation = useNavigation();
  return screen => navigation.navigate('Home', {screen}, {pop: true});
}
