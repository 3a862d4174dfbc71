import type { Day } from '@team-gantt/core/model/day';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { useEffect, useReducer, useRef, useState } from 'react';
import { usePanel } from '@/data/panel';
import { newId, replica } from '@/data/replica';
import { today } from '@/data/today';
import type { Target } from './task-edit';
import type { Saved } from './task-form';
import { TaskDetail, type TaskSlots } from './TaskDetail';

const NEW_TASK_DAYS = 3;

const blankTask = (startDate: Day): Saved => ({
  title: '',
  description: '',
  parentId: null,
  assigneeId: null,
  startDate,
  endDate: startDate + NEW_TASK_DAYS - 1,
  progress: 0,
  isNew: true,
  isParent: false,
});

function savedTask(tree: ProjectTree, taskId: string): Saved | undefined {
  const task = tree.task(taskId);
  if (!task) return undefined;
  const node = tree.node(taskId);
  const { startDate, endDate, progress } = node?.summary ?? task;
  return { ...task, startDate, endDate, progress, isNew: false, isParent: Boolean(node?.children.length) };
}

function LiveTask(props: TaskSlots & { projectId: string; taskId?: string }) {
  const [projectId, setProjectId] = useState(props.projectId);
  const [fresh] = useState(() => ({ id: newId(), task: blankTask(today()) }));
  // The tree changes in place, and the form reads many of its rows.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => replica.subscribe(refresh), []);

  const tree = replica.state.tree(projectId);
  useEffect(() => {
    if (!tree) void replica.load([projectId]);
  }, [tree, projectId]);

  async function moveTo(id: string) {
    if (replica.state.tree(id) || (await replica.load([id]))) setProjectId(id);
  }

  const saved = tree && (props.taskId ? savedTask(tree, props.taskId) : fresh.task);
  // The form outlives its project's rows, so that what was typed is not lost when they are reloaded or taken away.
  const last = useRef<Target>(null);
  const target = saved ? { projectId, taskId: props.taskId ?? fresh.id, tree, saved } : last.current;
  useEffect(() => {
    last.current = target;
  });
  return target && <TaskDetail target={target} Comments={props.Comments} onProjectChange={moveTo} />;
}

/** Task Detail, for the task or the new task that `usePanel` names. */
export default function TaskPanel(slots: TaskSlots) {
  const panel = usePanel();
  if (panel?.kind === 'task')
    return <LiveTask key={panel.taskId} projectId={panel.projectId} taskId={panel.taskId} {...slots} />;
  return panel?.kind === 'newTask' && <LiveTask key={panel.projectId} projectId={panel.projectId} />;
}
