// defaultTime is where the picker opens for a user without usual times.
export const TIME_FIELDS = {
    bedtime: { label: "Bedtime", icon: "bed", defaultTime: "23:00" },
    wakeTime: { label: "Wake time", icon: "alarm", defaultTime: "07:00" }
};
