import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

/** Draws the confirmation that the phone shows as a system alert. */
export default function SimulatedDialog({ dialog, onAnswer }) {
  return (
    <Modal transparent onRequestClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" style={styles.dialog}>
          <Text style={styles.title}>{dialog.title}</Text>
          <Text style={styles.message}>{dialog.message}</Text>
          <Pressable role="button" onPress={() => onAnswer(true)} style={styles.button}>
            <Text style={[styles.label, styles.destructiveLabel]}>{dialog.confirmLabel}</Text>
          </Pressable>
          <Pressable role="button" onPress={() => onAnswer(false)} style={styles.button}>
            <Text style={styles.label}>{dialog.cancelLabel}</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  dialog: { width: 280, paddingTop: 20, borderRadius: 14, backgroundColor: '#F2F2F4' },
  title: { paddingHorizontal: 16, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { padding: 16, paddingTop: 6, fontSize: 13, textAlign: 'center' },
  button: { padding: 12, borderTopWidth: 1, borderColor: '#D4D4D8' },
  label: { fontSize: 17, color: '#0A62D0', textAlign: 'center' },
  destructiveLabel: { color: '#D70015' },
});
