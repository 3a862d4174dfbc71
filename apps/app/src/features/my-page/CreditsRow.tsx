import { Trans, useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { OutsideLink } from '@/components/OutsideLink';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function CreditsRow() {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={Heart} title={t`Credits`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t`Credits`} onClose={() => setOpen(false)}>
          <Text>
            <Trans>
              Holidays are adapted from{' '}
              <OutsideLink href="https://github.com/commenthol/date-holidays">date-holidays</OutsideLink> by commenthol
              and contributors, under{' '}
              <OutsideLink href="https://creativecommons.org/licenses/by-sa/4.0/">CC BY-SA 4.0</OutsideLink>.
            </Trans>
          </Text>
          <Text>
            <Trans>
              Icons are from <OutsideLink href="https://lucide.dev">Lucide</OutsideLink>, under the ISC license.
            </Trans>
          </Text>
          <Text>{t`Team Gantt is open source, under the MIT license, and is built with Expo and React Native.`}</Text>
        </Sheet>
      )}
    </>
  );
}
