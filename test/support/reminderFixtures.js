/** Returns a stored reminder; by default, 1 day before the solstice of 21 June 2027. */
export const createReminder = (fields) => ({
    eventKey: "juneSolstice:2027-06-21",
    leadDays: 1,
    notificationId: null,
    enabled: true,
    ...fields
});

/** Returns settings in which each of kinds is enabled with a lead time of 30 min. */
export const enableDailyReminders = (...kinds) => ({
    dailyReminders: Object.fromEntries(
        kinds.map((kind) => [kind, { enabled: true, leadMin: 30 }])
    )
});
