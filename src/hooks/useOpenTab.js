import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

/** Returns `openTab(name, params)`, which works from a tab and from any pushed screen. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.navigate(ROUTES.home, { screen: name, params }, { pop: true });
};
