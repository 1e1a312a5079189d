/** A recording Notifier. `pending` maps a notification id to { eventKey, date, content }. */
export const createFakeNotifier = ({ permissionStatus = "granted" } = {}) => {
    const pending = new Map();
    const listeners = new Set();
    let currentStatus = permissionStatus;
    let scheduledCount = 0;

    return {
        getPermissionStatus: async () => currentStatus,
        requestPermission: jest.fn(async () => currentStatus),
        schedule: jest.fn(async (eventKey, date, content) => {
            const notificationId = `notification-${++scheduledCount}`;

            pending.set(notificationId, { eventKey, date, content });
            return notificationId;
        }),
        cancel: jest.fn(async (notificationId) => pending.delete(notificationId)),
        getScheduledIds: async () => [...pending.keys()],
        addResponseListener: (listener) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },

        pending,
        setPermissionStatus: (status) => {
            currentStatus = status;
        },
        emitResponse: () => listeners.forEach((listener) => listener())
    };
};
