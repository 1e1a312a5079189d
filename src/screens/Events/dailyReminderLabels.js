// Keyed by the kinds in settings.dailyReminders.
export const DAILY_REMINDER_LABELS = {
    sunrise: { title: "Sunrise", icon: "sunny-outline", iconColor: "accent" },
    goldenHour: {
        title: "Evening golden hour",
        icon: "camera-outline",
        iconColor: "accent"
    },
    sunset: { title: "Sunset", icon: "partly-sunny-outline", iconColor: "accent" },
    bedtime: { title: "Bedtime", icon: "moon-outline", iconColor: "sleep" }
};
