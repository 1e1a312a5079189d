export const PHASE_LABELS = {
    day: "Day",
    golden: "Golden hour",
    goldenSunDown: "Golden, sun down",
    blue: "Blue hour",
    nautical: "Nautical twilight",
    astronomical: "Astronomical twilight",
    night: "Night"
};

/** Returns the text that replaces a null sunrise or sunset of sunDay. */
export const formatMissingSunEvent = (sunDay) =>
    sunDay.polar === "polarNight" ? "Sun stays down" : "Sun stays up";
