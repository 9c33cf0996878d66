import { View } from 'react-native';

const TOP_CENTER = { x: 0.5, y: 0 };
const BOTTOM_CENTER = { x: 0.5, y: 1 };

// A CSS angle runs clockwise from "to top".
const getAngleDegrees = (start, end) =>
  90 + (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;

/** The browser's counterpart of react-native-linear-gradient. */
export const CssGradient = ({
  colors,
  start = TOP_CENTER,
  end = BOTTOM_CENTER,
  style,
  ...viewProps
}) => {
  const angle = getAngleDegrees(start, end);
  const backgroundImage = `linear-gradient(${angle}deg, ${colors.join(', ')})`;
  return <View {...viewProps} style={[style, { backgroundImage }]} />;
};
