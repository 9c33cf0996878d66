import { useWindowDimensions } from 'react-native';
import { COMPACT_WINDOW } from '../constants/layout';

/** A large font scale leaves less room, just as a small window does. */
export const useCompactLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.max(fontScale, 1);
  return {
    isShort: height / scale <= COMPACT_WINDOW.height,
    isNarrow: width / scale <= COMPACT_WINDOW.width,
  };
};
