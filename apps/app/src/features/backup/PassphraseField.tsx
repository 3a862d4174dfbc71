import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Field, type FieldProps } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';

export function PassphraseField(props: FieldProps) {
  const { t } = useLingui();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      after={
        <IconButton icon={shown ? EyeOff : Eye} label={shown ? t`Hide` : t`Show`} onPress={() => setShown(!shown)} />
      }
      {...props}
    />
  );
}
