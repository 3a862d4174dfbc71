import type * as z from 'zod/mini';
import type { Change } from '../model/records';
import { allows, FEATURE_TIERS, type Feature } from '../rules/plans';
import type { PlanReader } from '../state/reader';
import { checkAccess } from './access';
import { addComment, removeComment } from './comments';
import { Draft } from './draft';
import { importPlan } from './import-plan';
import type { Context, Mutation, Scope } from './mutation';
import { createProject, deleteProject, updateProject } from './projects';
import { receiveTask } from './receive-task';
import { refuse, Refused, type Refusal } from './refusal';
import { invalid } from './refusal-of';
import { restorePlan } from './restore';
import { revert } from './revert';
import { checkStructure } from './structure';
import { editTasks } from './tasks';
import { arrange } from './views';

export const MUTATIONS = {
  createProject,
  updateProject,
  deleteProject,
  arrange,
  editTasks,
  importPlan,
  restorePlan,
  receiveTask,
  revert,
  addComment,
  removeComment,
};

export type MutationName = keyof typeof MUTATIONS;
export const isMutationName = (name: string): name is MutationName => Object.hasOwn(MUTATIONS, name);

/** The project that an edit's arguments name, if any. A server runs it on that project's stream alone. */
export function projectOf(name: MutationName, args: unknown): unknown {
  if (name === 'arrange') return null;
  const named = args as { id?: unknown; projectId?: unknown } | null | undefined;
  return name.endsWith('Project') ? named?.id : named?.projectId;
}

export type ArgsOf<Name extends MutationName> = z.input<(typeof MUTATIONS)[Name]['args']>;

export interface Applied {
  refusal: null;
  changes: readonly Change[];
  /** How many parts were left out because newer work stood in their way. */
  skipped: number;
}

export type Outcome = Applied | { refusal: Refusal };

export function parse<Schema extends z.ZodMiniType>(schema: Schema, args: unknown): z.output<Schema> {
  const result = schema.safeParse(args);
  return result.success ? result.data : refuse(invalid(result.error));
}

/** The scope in which an edit runs, and what its changes come to once it has. */
export function beginEdit(state: PlanReader, context: Context) {
  const locked = new Set<Feature>();
  let skipped = 0;
  const scope: Scope = {
    draft: new Draft(state),
    need(project, feature) {
      if (!locked.has(feature) && !allows(context.tierOf(project), feature)) locked.add(feature);
    },
    needOwn(feature) {
      if (!allows(context.tierOf(), feature)) locked.add(feature);
    },
    skip() {
      skipped++;
    },
    // Last, since V8 is slow to add fields to a copy.
    ...context,
  };
  function outcomeOf(changes: readonly Change[]): Outcome {
    // The plan comes last and names its dearest feature, so that one unlock is sure to let the edit through.
    const features = [...locked];
    const feature = features.find((each) => FEATURE_TIERS[each] === 'pro') ?? features[0];
    return feature ? { refusal: { code: 'plan', feature } } : { refusal: null, changes, skipped };
  }
  return { scope, outcomeOf };
}

/** Works out what an edit changes, or why it is refused, without touching the state. Throws `NotLoaded`. */
export function runMutation<Name extends MutationName>(
  state: PlanReader,
  name: Name,
  args: ArgsOf<Name>,
  context: Context,
): Outcome {
  const mutation: Mutation<z.ZodMiniType> = MUTATIONS[name];
  const { scope, outcomeOf } = beginEdit(state, context);
  try {
    mutation.run(scope, parse(mutation.args, args));
    const changes = scope.draft.changes();
    checkAccess(state, scope, changes);
    checkStructure(scope.draft, changes);
    return outcomeOf(changes);
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}
