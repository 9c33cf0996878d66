import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';

/** The base of every control: a button whose ripple follows its rounded corners. */
export const Touchable = ({ children, onPress, ...props }) => (
  <TouchableRipple
    role="button"
    borderless
    rippleColor={useColors().ripple}
    // The press event is dropped, so a store action can be the handler.
    onPress={onPress && (() => onPress())}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
);
