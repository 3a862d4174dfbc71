import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/ui/theme';

export function Waiting({ label }: { label: string }) {
  return <ActivityIndicator aria-label={label} color={useTheme().color.muted} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 64 } });
