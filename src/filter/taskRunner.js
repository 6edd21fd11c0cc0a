const RETRY_DELAYS_MS = [1000, 5000, 30_000, 120_000];

/** Runs the asynchronous work that keeps each device in step with the state. */
export function createTaskRunner({ time, logger }) {
    const activeRuns = new Set();

    /**
     * Returns a function that requests a run of `work`, and whose promise never rejects.
     * A run starts on a microtask, so it never observes a half-dispatched command.
     * Requests during a run coalesce into one more run. A failure is retried with backoff.
     */
    function createTask(name, work) {
        let activeRun = null;
        let isRequested = false;
        let isRetryPending = false;
        let retryCount = 0;

        async function scheduleRetry() {
            if (isRetryPending || retryCount === RETRY_DELAYS_MS.length) return;
            isRetryPending = true;
            retryCount += 1;
            await time.sleep(RETRY_DELAYS_MS[retryCount - 1]);
            isRetryPending = false;
            requestRun();
        }

        async function runWhileRequested() {
            while (isRequested) {
                isRequested = false;
                try {
                    await work();
                    retryCount = 0;
                } catch (error) {
                    logger.warn(`Task "${name}" failed`, error);
                    scheduleRetry();
                }
            }
            activeRuns.delete(activeRun);
            activeRun = null;
        }

        function requestRun() {
            isRequested = true;
            if (!activeRun) {
                activeRun = Promise.resolve().then(runWhileRequested);
                activeRuns.add(activeRun);
            }
            return activeRun;
        }

        return requestRun;
    }

    /** Resolves when no task is running. Pending retries and fade steps do not count. */
    async function waitUntilIdle() {
        while (activeRuns.size > 0) await Promise.all(activeRuns);
    }

    return { createTask, waitUntilIdle };
}
