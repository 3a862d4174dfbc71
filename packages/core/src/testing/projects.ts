import type { ProjectColor } from '../model/colors';
import { fromIso } from '../model/day';
import { keysBetween } from '../rules/order';
import { projectKeyAt } from '../rules/placement';
import type { Tier } from '../rules/plans';
import type { KeyValueStore } from '../sync/key-value';
import { LOCAL_USER, Replica } from '../sync/replica';
import { memoryDevice } from './memory-store';

let idCount = 0;

/** A well-formed id that sorts after all earlier ones. */
export const nextId = (): string => `00000000-0000-7000-8000-${String(++idCount).padStart(12, '0')}`;

export const day = (iso: string): number => fromIso(iso) as number;

export async function openReplica(
  store: KeyValueStore = memoryDevice().open(),
  plan: { tier: Tier } = { tier: 'pro' },
): Promise<Replica> {
  const replica = new Replica({ tierOf: () => plan.tier, now: () => 1, newId: nextId });
  await replica.open(store, LOCAL_USER);
  return replica;
}

/** Other tasks are named by their titles. */
export interface TaskSketch {
  title: string;
  start?: string;
  end?: string;
  progress?: number;
  parent?: string;
  after?: string[];
}

export interface ProjectSketch {
  name: string;
  color?: ProjectColor;
  holidayRegion?: string;
  tasks?: TaskSketch[];
}

/** Adds the project through the real mutation. Returns its id and its tasks', by name and title. */
export function addProject(
  replica: Replica,
  { name, color = 'blue', holidayRegion, tasks = [] }: ProjectSketch,
): Record<string, string> {
  const ids = Object.fromEntries([name, ...tasks.map((task) => task.title)].map((key) => [key, nextId()]));
  const idOf = (key: string) => ids[key] as string;
  const keys = keysBetween(null, null, tasks.length);
  const { refusal } = replica.mutate('importPlan', {
    projectId: idOf(name),
    newProject: { name, color, holidayRegion: holidayRegion ?? null, sortIndex: projectKeyAt(replica.state) },
    tasks: tasks.map(({ title, start = '2027-06-03', end = start, progress, parent }, i) => ({
      id: idOf(title),
      title,
      startDate: day(start),
      endDate: day(end),
      progress,
      parentId: parent === undefined ? null : idOf(parent),
      sortIndex: keys[i] as string,
    })),
    links: tasks.flatMap(({ title, after = [] }) =>
      after.map((from) => ({ id: nextId(), fromTaskId: idOf(from), toTaskId: idOf(title) })),
    ),
  });
  if (refusal) throw new Error(`Refused: ${JSON.stringify(refusal)}`);
  return ids;
}

/** What a device's plan store holds once it has the projects. */
export async function storedPlans(
  projects: readonly ProjectSketch[],
): Promise<{ entries: [string, string][]; ids: Record<string, string> }> {
  const device = memoryDevice();
  const replica = await openReplica(device.open());
  const ids = Object.fromEntries(projects.flatMap((project) => Object.entries(addProject(replica, project))));
  await replica.saved();
  await replica.compact();
  return { entries: [...device.entries], ids };
}
