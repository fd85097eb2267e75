import { noop } from 'es-toolkit';

/** Runs asynchronous tasks one at a time, in the order in which they were enqueued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(noop);
    return result;
  }
}
