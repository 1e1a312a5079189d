const SECTIONS = {
    places: { title: "Places", entryTitle: "Place", labelField: "name" },
    settings: { title: "Settings" },
    nights: { title: "Nights", entryTitle: "Night", labelField: "date" },
    plans: { title: "Plans", entryTitle: "Plan", labelField: "startDate" },
    reminders: { title: "Reminders", entryTitle: "Reminder", labelField: "eventKey" }
};

// A field that is absent here, such as `note`, is shown under its own name.
const FIELD_LABELS = {
    lat: "latitude",
    lng: "longitude",
    timeZone: "time zone",
    createdAt: "date added",
    selectedPlaceId: "selected place",
    reducedMotion: "reduce motion",
    hour24: "clock format",
    seasonMode: "seasons",
    cardOrder: "card order",
    hiddenCards: "hidden cards",
    wakeTimes: "wake times",
    driftHintShownDate: "drift hint",
    isDriftHintDismissed: "drift hint",
    dailyReminders: "daily reminders",
    wakeTime: "wake time",
    awakenings: "times awake",
    updatedAt: "last change",
    currentWake: "current wake time",
    targetWake: "target wake time",
    stepMin: "step size",
    daysPerStep: "days per step",
    startDate: "start date",
    pausedDate: "pause date",
    baselineDurationMin: "usual sleep duration",
    eventKey: "event",
    leadDays: "lead time",
    enabled: "on or off"
};

const MAX_LABEL_LENGTH = 40;

const describeEntry = (section, entry, index) => {
    const title = `${section.entryTitle} ${index + 1}`;
    const label = entry?.[section.labelField];

    return typeof label === "string" && label.trim() !== ""
        ? `${title} (${label.slice(0, MAX_LABEL_LENGTH)})`
        : title;
};

/** The zod error map for the checks that declare no message of their own. */
export const getFallbackMessage = ({ input }) =>
    input === undefined ? "This is missing." : "This value is not allowed.";

/**
 * Returns a sentence such as "Night 12 (2027-01-12), quality: Quality must be from 1 to 5."
 * for an issue that backupSchema reported on content.
 */
export const describeBackupIssue = ({ path, message }, content) => {
    const [sectionKey, indexOrField, entryField] = path;
    const section = SECTIONS[sectionKey];
    const isEntry = typeof indexOrField === "number";
    const subject = isEntry
        ? describeEntry(section, content[sectionKey][indexOrField], indexOrField)
        : section.title;
    const field = isEntry ? entryField : indexOrField;

    return field
        ? `${subject}, ${FIELD_LABELS[field] ?? field}: ${message}`
        : `${subject}: ${message}`;
};
