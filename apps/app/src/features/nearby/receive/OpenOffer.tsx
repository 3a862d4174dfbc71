import { useLingui } from '@lingui/react/macro';
import { MAX_ENVELOPE_BYTES, openOfferFile, openOfferFragment, type Opened } from '@team-gantt/core/nearby/envelope';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { offerFragmentOf } from '@/data/app-links';
import { pickFiles, watchFileDrops, type PickedFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/Input';
import { Labelled } from '@/ui/Labelled';
import { ListRow, ListSection } from '@/ui/ListRow';

// Android gives a .json file from a chat or a download any of these types.
const TYPES = ['application/json', 'application/octet-stream', 'text/plain', '.json'];

const read = async (file: PickedFile): Promise<Opened> =>
  file.size > MAX_ENVELOPE_BYTES
    ? { problem: 'too_large' }
    : file.text().then(openOfferFile, () => ({ problem: 'damaged' }));

/** Takes an offer from a pasted link, or from a picked or dropped file. `onOpen` must be stable. */
export function OpenOffer({ onOpen }: { onOpen: (opened: Opened) => void }) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useEffect(
    () => watchFileDrops({ onHover() {}, onDrop: ([file]) => void (file && read(file).then(onOpen)) }),
    [onOpen],
  );

  function openLink() {
    const fragment = offerFragmentOf(text);
    if (fragment) onOpen(openOfferFragment(fragment));
    else setError(t`Paste the whole link that you were sent.`);
  }

  async function pick() {
    const [file] = await pickFiles({ types: TYPES });
    if (file) onOpen(await read(file));
  }

  const label = t`Link`;
  return (
    <ListSection title={t`From a link or a file`}>
      <Labelled
        label={label}
        error={error}
        hint={t`To open a QR code, point a phone’s camera at it.`}
        style={styles.link}
      >
        <View style={styles.row}>
          <Input
            label={label}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            invalid={Boolean(error)}
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              setError(undefined);
            }}
            onSubmitEditing={openLink}
            boxStyle={styles.box}
          />
          <Button label={t`Open`} onPress={openLink} />
        </View>
      </Labelled>
      <ListRow icon={FileUp} title={t`Open a file`} onPress={pick} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: 8 },
  row: { flexDirection: 'row', gap: 8 },
  box: { flex: 1 },
});
