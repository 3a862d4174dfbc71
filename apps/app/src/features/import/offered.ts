import { create } from 'zustand';
import type { PickedFile } from '@/platform/files';

/** What the user gives to be imported. */
export type Offer = { files: PickedFile[] } | { pasted: string };

/** What was dropped or pasted on the Planner, until the import sheet has opened and taken it. */
export const useOffered = create<Offer | null>(() => null);
