import { router } from 'expo-router';
import { reveal } from '@/data/reveal';
import { syncNow } from '@/data/sync';

/** Fetches a project that the user has just joined, and shows it on the Planner. */
export async function openProject(projectId: string): Promise<void> {
  await syncNow();
  await syncNow(projectId);
  router.dismissTo('/');
  reveal({ projectId });
}
