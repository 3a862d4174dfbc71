import { useLingui } from '@lingui/react/macro';
import { ENCODINGS, type Encoding } from '@team-gantt/core/formats/encodings';
import { Select } from '@/ui/Select';
import type { OpenedFile } from './use-plan-file';

export function EncodingChoice({ value, reopen }: { value: Encoding | null; reopen: OpenedFile['reopen'] }) {
  const { t } = useLingui();
  const names: Record<Encoding, string> = {
    'utf-8': 'Unicode',
    'utf-16le': 'Unicode',
    'utf-16be': 'Unicode',
    'windows-1252': t`Western European`,
    'windows-1250': t`Central European`,
    'windows-1251': t`Cyrillic`,
    'windows-1253': t`Greek`,
    'windows-1254': t`Turkish`,
    'windows-1255': t`Hebrew`,
    'windows-1256': t`Arabic`,
    'windows-874': t`Thai`,
    shift_jis: t`Japanese`,
    'euc-kr': t`Korean`,
    gb18030: t`Simplified Chinese`,
    big5: t`Traditional Chinese`,
    macintosh: t`Western European`,
  };
  return (
    <Select<Encoding | null>
      label={t`Text encoding`}
      options={ENCODINGS.map((encoding) => ({ value: encoding, label: `${names[encoding]} (${encoding})` }))}
      value={value}
      valueLabel={value ? undefined : t`Choose…`}
      onChange={(encoding) => reopen({ encoding: encoding ?? undefined })}
    />
  );
}

/** Nothing for a workbook of one sheet. */
export function SheetChoice({ source: { sheet, sheets = [] }, reopen }: OpenedFile) {
  const { t } = useLingui();
  if (sheets.length < 2) return null;
  const options = sheets.map((name) => ({ value: name, label: name }));
  return (
    <Select
      label={t({ message: 'Sheet', comment: 'Of a workbook' })}
      options={options}
      value={sheet}
      onChange={(name) => reopen({ sheet: name })}
    />
  );
}
