import { browser } from 'wxt/browser';
import type { SelectionTask } from '../messages';

const WINDOW_SIZE = { width: 400, height: 620 };

/** A task holds plaintext or a link key, so it goes through neither storage nor a URL. */
const tasksById = new Map<string, SelectionTask>();

/** Unlike the popup, a window stays open while the user pastes the link and then the PIN. */
export async function openSelectionWindow(task: SelectionTask): Promise<void> {
  const taskId = crypto.randomUUID();
  tasksById.set(taskId, task);
  const url = browser.runtime.getURL(`/selection.html#${taskId}`);
  await browser.windows.create({ url, type: 'popup', ...WINDOW_SIZE });
}

/** Returns each task once. */
export function takeSelectionTask(taskId: string): SelectionTask | null {
  const task = tasksById.get(taskId) ?? null;
  tasksById.delete(taskId);
  return task;
}
