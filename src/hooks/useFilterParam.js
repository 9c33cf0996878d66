import { useNavigation, useRoute } from '@react-navigation/native';

/** Keeps a tab's filter in its route params, so that another screen can set it. */
export const useFilterParam = () => {
  const navigation = useNavigation();
  const filter = useRoute().params?.filter ?? 'all';
  return [filter, value => navigation.setParams({ filter: value })];
};
