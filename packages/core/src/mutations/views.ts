import * as z from 'zod/mini';
import type { View } from '../model/records';
import { id, viewFields, type ViewFields } from '../model/schemas';
import { defineMutation, patched, winning, type Scope } from './mutation';

export const DEFAULT_VIEW: ViewFields = { collapsed: false, sortIndex: null };

export function writeView({ draft, stamp }: Scope, viewId: string, fields: Partial<ViewFields>): void {
  const current: View = draft.view(viewId) ?? { id: viewId, ...DEFAULT_VIEW, updatedAt: stamp, deletedAt: null };
  const view = patched(current, fields, stamp);
  if (view) draft.putView(view);
}

/** Collapses a project or a parent task, or moves a project, for this user alone. */
export const arrange = defineMutation(z.object({ id, fields: z.partial(viewFields) }), (scope, args) =>
  writeView(scope, args.id, winning(scope, 'views', args.id, args.fields)),
);
