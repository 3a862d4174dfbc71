import { useLingui } from '@lingui/react/macro';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';

/** The six digits that both screens must show. Screen readers say them one by one. */
export function Code({ code }: { code: string }) {
  const { t } = useLingui();
  const digits = code.split('').join(' ');
  return (
    <Text variant="display" aria-label={t`Code ${digits}`} style={useStyles().code}>
      {/* A space would let right-to-left text swap the halves. */}
      {`${code.slice(0, 3)}\u00a0${code.slice(3)}`}
    </Text>
  );
}

const useStyles = makeStyles(() => ({
  code: { fontSize: 36, lineHeight: 44, letterSpacing: 2, fontVariant: ['tabular-nums'], textAlign: 'center' },
}));
