import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** The base of everything that can be tapped: it darkens while pressed. */
export function Touchable({ role = 'button', style, children, ...props }) {
  return (
    <Pressable role={role} {...props} style={[styles.container, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.pressedOverlay} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  pressedOverlay: { position: 'absolute', inset: 0, backgroundColor: colors.pressed, pointerEvents: 'none' },
});
