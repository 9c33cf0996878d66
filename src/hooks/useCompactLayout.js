import { useWindowDimensions } from 'react-native';
import { COMPACT_WINDOW } from '../constants/layout';

/**
 * `isNarrow` also holds at a large font scale, which leaves a line less room.
 * `isShort` shrinks controls, so it ignores the font scale.
 */
export const useCompactLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height <= COMPACT_WINDOW.height,
    isNarrow: width / Math.max(fontScale, 1) <= COMPACT_WINDOW.width,
  };
};
