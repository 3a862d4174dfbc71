import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useScreens } from '../use-screens';

export function ResetRow() {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const { screens, failed, retry } = useScreens(open);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow icon={RotateCcw} title={t`Reset app`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t`Reset the app?`} onClose={close}>
          {screens && <screens.ResetForm onCancel={close} />}
          {failed && (
            <Banner
              inset
              tone="warning"
              message={t`This part of the app has not been fetched yet, and needs a connection.`}
              action={{ label: t`Try again`, onPress: retry }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
