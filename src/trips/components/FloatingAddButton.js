import { StyleSheet } from 'react-native';
import Button from '../../ui/Button.js';
import { SPACING } from '../../ui/theme/tokens.js';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export default function FloatingAddButton({ bottomInset = 0, ...buttonProps }) {
  return (
    <Button
      variant="floating"
      icon="add"
      style={[styles.button, { bottom: bottomInset + SPACING.lg }]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: SPACING.lg, maxWidth: '90%' },
});
