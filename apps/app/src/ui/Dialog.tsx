import { useLingui } from '@lingui/react/macro';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './Labelled';
import { Appear } from './layers/Appear';
import { Backdrop } from './layers/Backdrop';
import { Layer } from './layers/Layer';
import { Text } from './Text';
import { makeStyles } from './theme';
import { RADIUS, SHADOW } from './tokens';

interface DialogProps {
  title: string;
  message: string;
  /** Why confirming failed. */
  error?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming destroys something. */
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. It is open for as long as it is mounted. */
export function Dialog(props: DialogProps) {
  const { title, message, error, confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel } = props;
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Layer role="alertdialog" label={title} onClose={onCancel}>
      <View style={styles.stage}>
        <Backdrop dim onPress={onCancel} />
        <Appear motion="pop" style={styles.card}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            {error && <FieldError>{error}</FieldError>}
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
            <Button label={confirmLabel} variant={danger ? 'destructive' : 'primary'} busy={busy} onPress={onConfirm} />
          </View>
        </Appear>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ color }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 64 },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: 20,
    gap: 20,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.raised,
    boxShadow: SHADOW.floating,
  },
  words: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
