import { useLingui } from '@lingui/react/macro';
import type { PrintOptions } from '@team-gantt/core/print/layout';
import { deviceRegion } from '@/platform/locale';
import { Labelled } from '@/ui/Labelled';
import { Segmented } from '@/ui/Segmented';

export type Paper = Pick<PrintOptions, 'paper' | 'landscape' | 'scale'>;

/** The regions whose usual paper is Letter. */
const LETTER = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const usualPaper = (): Paper => ({
  paper: LETTER.includes(deviceRegion() ?? '') ? 'letter' : 'a4',
  landscape: true,
  scale: 'fit',
});

function Choice<T>(props: Parameters<typeof Segmented<T>>[0]) {
  return (
    <Labelled label={props.label}>
      <Segmented {...props} />
    </Labelled>
  );
}

export function PaperFields({ value, onChange }: { value: Paper; onChange: (paper: Paper) => void }) {
  const { t } = useLingui();
  return (
    <>
      <Choice<Paper['paper']>
        label={t`Paper`}
        options={[
          { value: 'a4', label: 'A4' },
          { value: 'a3', label: 'A3' },
          { value: 'letter', label: t({ message: 'Letter', context: 'paper size' }) },
          { value: 'tabloid', label: t({ message: 'Tabloid', context: 'paper size' }) },
        ]}
        value={value.paper}
        onChange={(paper) => onChange({ ...value, paper })}
      />
      <Choice<boolean>
        label={t`Orientation`}
        options={[
          { value: true, label: t`Landscape` },
          { value: false, label: t`Portrait` },
        ]}
        value={value.landscape}
        onChange={(landscape) => onChange({ ...value, landscape })}
      />
      <Choice<Paper['scale']>
        label={t`Time scale`}
        options={[
          { value: 'fit', label: t`One page wide` },
          { value: 'weeks', label: t`Weeks` },
          { value: 'days', label: t`Days` },
        ]}
        value={value.scale}
        onChange={(scale) => onChange({ ...value, scale })}
      />
    </>
  );
}
