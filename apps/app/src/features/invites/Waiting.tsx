import { StyleSheet } from 'react-native';
import { Spinner } from '@/ui/Spinner';

export function Waiting({ label }: { label: string }) {
  return <Spinner label={label} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 64 } });
