import { StyleSheet } from 'react-native';
import { useGradientView } from '../../store/StoreProvider';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent, behind the siblings that follow it. */
export const GradientFill = ({
  colors,
  start = TOP_LEFT,
  end = BOTTOM_RIGHT,
}) => {
  const GradientView = useGradientView();
  return (
    <GradientView
      colors={colors}
      start={start}
      end={end}
      style={StyleSheet.absoluteFill}
    />
  );
};
