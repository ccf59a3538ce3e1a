import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../ui/Row.js';

/** Buttons that share a row, and stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <Row isWrapping>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
