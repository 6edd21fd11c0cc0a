/** Holds one value that changes too often to pass through the store. */
export function createObservable(initialValue) {
    const listeners = new Set();
    let value = initialValue;
    return {
        get: () => value,
        set(nextValue) {
            value = nextValue;
            listeners.forEach((listener) => listener(nextValue));
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        }
    };
}
