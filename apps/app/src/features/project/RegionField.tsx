import { useLingui } from '@lingui/react/macro';
import { useHolidayRegions } from '@/data/holidays';
import { matcher } from '@/ui/options';
import { Select } from '@/ui/Select';

interface RegionFieldProps {
  value: string | null;
  readOnly: boolean;
  onChange: (region: string | null) => void;
}

export function RegionField({ value, readOnly, onChange }: RegionFieldProps) {
  const { t } = useLingui();
  const regions = useHolidayRegions();

  function* search(query: string) {
    const matches = matcher(query);
    const found = (regions ?? []).filter(({ code, name }) => matches(`${name} ${code}`));
    // A code typed in full comes first, and before any search so do the chosen country and its subdivisions.
    const country = query ? query.trim().toUpperCase() : value?.slice(0, 2);
    const isNear = ({ code }: { code: string }) => code.slice(0, 2) === country;
    if (matches(t`None`)) yield { value: null, label: t`None` };
    for (const { code, name } of [...found.filter(isNear), ...found.filter((region) => !isNear(region))]) {
      yield { value: code, label: name };
    }
  }

  return (
    <Select<string | null>
      label={t`Holiday region`}
      hint={regions ? t`Its holidays are shaded behind this project’s tasks.` : t`Loading the regions…`}
      options={search}
      value={value}
      valueLabel={regions?.find(({ code }) => code === value)?.name ?? value ?? undefined}
      readOnly={readOnly}
      onChange={onChange}
    />
  );
}
