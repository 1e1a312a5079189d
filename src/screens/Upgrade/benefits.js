const DEFAULT_TAGLINE = "Every day of the year, and a plan for yours.";

// `feature` is the value that usePlusGate passes to this screen.
const BENEFITS = [
    {
        feature: "dates",
        icon: "calendar",
        title: "Any date, any year, the month table",
        description: "Plan around the light of any day."
    },
    {
        feature: "statistics",
        icon: "stats-chart",
        title: "30- and 90-day sleep stats",
        description: "See your nights over a month or a season."
    },
    {
        feature: "rhythm",
        icon: "trending-up",
        title: "The rhythm planner",
        description: "Move your wake time in small, easy steps."
    },
    {
        feature: "library",
        icon: "book",
        title: "All articles",
        description: "Read the whole library on light and sleep."
    },
    {
        feature: "themes",
        icon: "color-palette",
        title: "Four more themes",
        description: "Choose Dawn, Dusk, Ocean or Forest."
    },
    {
        feature: "csvExport",
        icon: "grid",
        title: "CSV export",
        description: "Take your nights to any spreadsheet."
    }
];

/** Returns undefined unless feature, a route parameter, names a paid feature. */
const findBenefit = (feature) => BENEFITS.find((benefit) => benefit.feature === feature);

export const getTagline = (feature) =>
    findBenefit(feature)?.description ?? DEFAULT_TAGLINE;

/** Returns every benefit, with that of feature first. */
export const listBenefits = (feature) => [
    ...BENEFITS.filter((benefit) => benefit.feature === feature),
    ...BENEFITS.filter((benefit) => benefit.feature !== feature)
];
