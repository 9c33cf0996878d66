import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

export const Icon = ({ name, size = 18 }) => (
  <span className="icon" aria-hidden>
    <MaterialDesignIcons name={name} size={size} color="currentColor" />
  </span>
);
