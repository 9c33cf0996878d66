import { useAccessAction } from '../../hooks/useAccessAction';
import { Banner } from './Banner';

/** Renders while the permission `name` is missing, and asks for it. */
export const PermissionBanner = ({ name, ...bannerProps }) => {
  const action = useAccessAction(name);
  return action && <Banner {...bannerProps} onPress={action.onPress} />;
};
