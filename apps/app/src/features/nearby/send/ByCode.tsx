import { useLingui } from '@lingui/react/macro';
import { offerFile, offerLink } from '@team-gantt/core/nearby/envelope';
import { OFFER_LIFE_MS, titleOf, type Offer } from '@team-gantt/core/nearby/offer';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from '@/components/QrCode';
import { isOnThisDevice } from '@/data/app-links';
import { serverUrl } from '@/data/server';
import { localDigits } from '@/i18n/digits';
import { saveFile } from '@/platform/save-file';
import { CAN_SHARE, copyText, shareLink } from '@/platform/share';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FieldError } from '@/ui/Labelled';
import { Text } from '@/ui/Text';
import { useSecondsLeft } from '../use-seconds-left';
import { describeExpiry } from '../wording';

/** Beyond it, the modules get too small for a camera. */
const MAX_QR_LENGTH = 900;

export function ByCode({ offer }: { offer: Offer }) {
  const { t } = useLingui();
  const [expiresAt, setExpiresAt] = useState(() => Date.now() + OFFER_LIFE_MS);
  const [copied, setCopied] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const seconds = useSecondsLeft(expiresAt);
  const [link, scanned] = useMemo(() => {
    const origin = serverUrl();
    const linkAt = (at: string | null) => offerLink({ offer, expiresAt }, at);
    // Another device cannot reach a server on this one, so its code opens the phone app instead.
    return [linkAt(origin), linkAt(origin && isOnThisDevice(origin) ? null : origin)];
  }, [offer, expiresAt]);

  if (seconds === 0) {
    return (
      <EmptyState icon={TimerOff} title={t`The offer has expired`} message={describeExpiry()}>
        <Button variant="primary" label={t`Offer again`} onPress={() => setExpiresAt(Date.now() + OFFER_LIFE_MS)} />
      </EmptyState>
    );
  }

  async function copy() {
    const done = await copyText(link);
    setCopied(done ? link : null);
    setError(done ? undefined : t`The link could not be copied. Save the file instead.`);
  }

  function save() {
    setError(undefined);
    const file = { name: `${titleOf(offer)}.offer.json`, mime: 'application/json' };
    saveFile(file, [offerFile({ offer, expiresAt })]).catch(() => setError(t`The file could not be saved.`));
  }

  const time = localDigits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
  return (
    <View style={styles.ways}>
      {scanned.length > MAX_QR_LENGTH ? (
        <Banner inset message={t`This task is too long for a QR code. Send the link or the file.`} />
      ) : (
        <View style={styles.code}>
          <QrCode text={scanned} label={t`QR code of the offer`} width={272} />
        </View>
      )}
      <Text variant="caption" tone="muted" style={styles.note}>
        {t`Anyone who has it can read it. Expires in ${time}.`}
      </Text>
      <View style={styles.buttons}>
        <Button
          icon={copied === link ? Check : Copy}
          label={copied === link ? t`Copied` : t`Copy link`}
          onPress={copy}
          style={styles.button}
        />
        <Button icon={FileDown} label={t`Save file`} onPress={save} style={styles.button} />
        {CAN_SHARE && (
          <Button icon={Share} label={t`Share link`} onPress={() => shareLink(link)} style={styles.button} />
        )}
      </View>
      {error && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: 12 },
  code: { alignItems: 'center' },
  note: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
