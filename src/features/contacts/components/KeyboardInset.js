import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Keeps `children` above the soft keyboard, which does not resize an edge-to-edge window. */
export const KeyboardInset = ({ children }) => {
  const frameRef = useRef(null);
  // KeyboardAvoidingView measures from its parent, which the call bar can move down.
  const [windowTop, setWindowTop] = useState(0);
  const measureFrame = () =>
    frameRef.current?.measure((x, y, width, height, pageX, pageY) =>
      setWindowTop(pageY),
    );

  return (
    <View ref={frameRef} onLayout={measureFrame} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowTop}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
