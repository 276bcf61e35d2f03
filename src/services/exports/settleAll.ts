/**
 * Waits for every task and then rejects with the earliest error, if any. Unlike `Promise.all`, it
 * leaves no task writing to a directory that the caller is about to remove. The first failure
 * aborts `controller`, so that the other tasks stop early.
 */
export async function settleAll(
  tasks: Promise<unknown>[],
  controller: AbortController,
): Promise<void> {
  const errors: unknown[] = [];
  await Promise.all(
    tasks.map((task) =>
      task.catch((error: unknown) => {
        errors.push(error);
        controller.abort();
      }),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
