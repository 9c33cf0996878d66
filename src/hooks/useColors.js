import { useTheme } from 'react-native-paper';

/** Returns the current theme's tokens from constants/colors.js. */
export const useColors = () => useTheme().colors;
