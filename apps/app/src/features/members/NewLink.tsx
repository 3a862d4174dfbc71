import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from '@/components/QrCode';
import { CAN_SHARE, copyText, shareLink } from '@/platform/share';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** A link that has just been made, which is the only time that it can be shown. */
export function NewLink({ url, lastDay, onClose }: { url: string; lastDay: string; onClose: () => void }) {
  const { t } = useLingui();
  const [copied, setCopied] = useState<boolean | null>(null);
  const footer = (
    <>
      {CAN_SHARE && <Button icon={Share} label={t`Share`} onPress={() => shareLink(url)} />}
      <Button
        variant="primary"
        icon={copied ? Check : Copy}
        label={copied ? t`Copied` : t`Copy link`}
        onPress={() => copyText(url).then(setCopied)}
      />
    </>
  );
  return (
    <Sheet title={t`Invite link`} onClose={onClose} footer={footer}>
      <View style={styles.code}>
        <QrCode text={url} label={t`QR code of the invite link`} width={232} />
        <Text tone="muted" style={styles.note}>{t`It lets one person join, until ${lastDay}.`}</Text>
      </View>
      <Field
        label={t({ message: 'Link', comment: 'A web address' })}
        value={url}
        readOnly
        selectTextOnFocus
        hint={t`It is shown only this once. You can revoke it or make another at any time.`}
        error={copied === false ? t`The link could not be copied. Select it and copy it yourself.` : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: 8 }, note: { textAlign: 'center' } });
