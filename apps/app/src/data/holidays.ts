import { countryOf, holidaysByDay, type HolidayFile, type HolidayRegion } from '@team-gantt/core/formats/holidays';
import type { Day } from '@team-gantt/core/model/day';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { holidayNameIn, translateRegions } from '@/i18n/holiday-names';
import { i18n } from '@/i18n/setup';
import { holidayFiles } from '@/platform/holiday-files';
import { HOLIDAY_COUNTRIES } from '@/platform/holiday-index/countries';
import { deviceRegion } from '@/platform/locale';
import { replica, useReplica } from './replica';

export type { HolidayRegion };

/** Day → the holiday's name. */
export type RegionHolidays = ReadonlyMap<Day, string>;

const RETRY_MS = 15_000;

const useLoaded = create<{ days: ReadonlyMap<string, RegionHolidays>; regions: readonly HolidayRegion[] | null }>(
  () => ({
    days: new Map(),
    regions: null,
  }),
);

/** Undefined until the region has been loaded. */
export const loadedHolidays = (region: string): RegionHolidays | undefined => useLoaded.getState().days.get(region);

const files = new Map<string, HolidayFile>();

function namesOf(file: HolidayFile, region: string): RegionHolidays {
  const field = holidayNameIn(region);
  return new Map([...holidaysByDay(file, region)].map(([day, names]) => [day, names[field]]));
}

i18n.on('change', () =>
  useLoaded.setState({
    days: new Map([...files].map(([region, file]) => [region, namesOf(file, region)])),
    regions: null,
  }),
);

const fetching = new Map<string, Promise<HolidayFile>>();

/** Those who ask at the same time share one fetch. */
function fileOf(country: string): Promise<HolidayFile> {
  const file = fetching.get(country) ?? holidayFiles.country(country).finally(() => fetching.delete(country));
  fetching.set(country, file);
  return file;
}

export async function loadRegion(region: string): Promise<void> {
  if (useLoaded.getState().days.has(region) || !HOLIDAY_COUNTRIES.includes(countryOf(region))) return;
  const file = await fileOf(countryOf(region));
  files.set(region, file);
  const names = namesOf(file, region);
  useLoaded.setState((state) => (state.days.has(region) ? state : { days: new Map(state.days).set(region, names) }));
}

async function loadRegions(): Promise<void> {
  const [regions, names] = await Promise.all([
    holidayFiles.regions(),
    i18n.locale !== 'en' && holidayFiles.countryNames(),
  ]);
  useLoaded.setState({ regions: names ? translateRegions(regions, names) : regions });
}

/** Loads now, and again every so often while it fails. Returns how to stop. */
function keepTrying(load: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  const attempt = () => {
    load().catch(() => {
      if (!stopped) timer = setTimeout(attempt, RETRY_MS);
    });
  };
  attempt();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/**
 * Region → day → name. A region is absent while it loads, and when it is unknown or cannot be loaded.
 * The result keeps its identity until the regions differ or one of them arrives.
 */
export function useHolidays(regions: readonly string[]): ReadonlyMap<string, RegionHolidays> {
  const key = regions.join(' ');
  const wanted = useMemo(() => key.split(' '), [key]);
  useEffect(() => keepTrying(() => Promise.all(wanted.map(loadRegion))), [wanted]);
  return useLoaded(useShallow(({ days }) => new Map([...days].filter(([region]) => wanted.includes(region)))));
}

/** Every region that has holidays, sorted by name. Null while the list loads. */
export function useHolidayRegions(): readonly HolidayRegion[] | null {
  const regions = useLoaded((state) => state.regions);
  useEffect(() => (regions ? undefined : keepTrying(loadRegions)), [regions]);
  return regions;
}

/** The device's region, if it has holidays. */
export function defaultHolidayRegion(): string | null {
  const region = deviceRegion();
  return region && HOLIDAY_COUNTRIES.includes(region) ? region : null;
}

/** The regions of the user's projects, or the device's while there is no project. The same list until they differ. */
export function useShownRegions(): readonly string[] {
  const key = useReplica((state) => {
    const regions = state.projects().map(({ holidayRegion }) => holidayRegion);
    if (regions.length === 0 && replica.ready) regions.push(defaultHolidayRegion());
    return [...new Set(regions)].filter(Boolean).join(' ');
  });
  return useMemo(() => (key ? key.split(' ') : []), [key]);
}
