import { formatNumber } from '../../utils/phoneNumber';

export const getContactTitle = ({ displayName, numbers }, regionCode) =>
  displayName.trim() ||
  (numbers[0] && formatNumber(numbers[0].raw, regionCode)) ||
  'No name';
