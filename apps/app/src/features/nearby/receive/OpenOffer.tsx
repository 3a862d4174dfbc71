import { useLingui } from '@lingui/react/macro';
import { MAX_ENVELOPE_BYTES, openOfferFile, openOfferFragment, type Opened } from '@team-gantt/core/nearby/envelope';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { offerFragmentOf } from '@/data/app-links';
import { notify } from '@/data/notices';
import { pickFiles, watchFileDrops, type PickedFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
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
    const files = await pickFiles({ types: TYPES }).catch(() => null);
    if (!files) notify({ text: t`That file could not be read.` });
    else if (files[0]) onOpen(await read(files[0]));
  }

  return (
    <ListSection title={t`From a link or a file`}>
      <Field
        label={t`Link`}
        hint={t`To open a QR code, point a phone’s camera at it.`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={openLink}
        beside={<Button label={t`Open`} onPress={openLink} />}
        style={styles.link}
      />
      <ListRow icon={FileUp} title={t`Open a file`} onPress={pick} />
    </ListSection>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: 8 } });
