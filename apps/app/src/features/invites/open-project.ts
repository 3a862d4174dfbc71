import { router } from 'expo-router';
import { reveal } from '@/data/reveal';
import { syncNow } from '@/data/sync';

/** Fetches a project that the user has just joined, and shows it on the Planner. */
export async function openProject(projectId: string, from: 'inbox' | 'link'): Promise<void> {
  await syncNow();
  await syncNow(projectId);
  // From a link's page, the way leads back down the stack. From the inbox it is a change of tab.
  if (from === 'link') router.dismissTo('/');
  else router.navigate('/');
  reveal({ projectId });
}
