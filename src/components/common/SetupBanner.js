import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import {
  selectIsGranted,
  selectMissingRequirement,
} from '../../store/deviceStore';
import { useDeviceStore } from '../../store/StoreProvider';
import { Banner } from './Banner';

const NOTICES = {
  dialerRole: {
    title: 'Screening is off',
    message: 'Make Ringfence your default phone app',
  },
  contacts: {
    title: 'Contacts permission is missing',
    message: 'Allow it to know who is calling',
  },
  phone: {
    title: 'Phone permission is missing',
    message: 'Allow it to place calls',
  },
  callLog: {
    title: 'Call Log permission is missing',
    message: 'Allow it to list your recents',
  },
};

/** Names the most serious missing requirement, and returns to Onboarding. `isRoleOnly` ignores the permissions. */
export const SetupBanner = ({ isRoleOnly = false, style }) => {
  const navigation = useNavigation();
  const hasRole = useDeviceStore(selectIsGranted('dialerRole'));
  const firstMissing = useDeviceStore(selectMissingRequirement);
  const requirement = hasRole ? firstMissing : 'dialerRole';
  if (requirement === null || (isRoleOnly && hasRole)) {
    return null;
  }
  return (
    <Banner
      {...NOTICES[requirement]}
      onPress={() => navigation.navigate(ROUTES.setup)}
      style={style}
    />
  );
};
