// Babel inlines the Markdown into this module. After editing an article, clear the Metro
// and Jest caches, which do not see that this module changed.
import caffeineAndTheClock from "../../../assets/articles/caffeine-and-the-clock.md";
import eveningScreens from "../../../assets/articles/evening-screens.md";
import howLongCaffeineLasts from "../../../assets/articles/how-long-caffeine-lasts.md";
import indoorsIsDarker from "../../../assets/articles/indoors-is-darker.md";
import lightSetsTheClock from "../../../assets/articles/light-sets-the-clock.md";
import lightingAnEvening from "../../../assets/articles/lighting-an-evening.md";
import readingTwilight from "../../../assets/articles/reading-twilight.md";
import readingYourStats from "../../../assets/articles/reading-your-stats.md";
import shiftingYourWakeTime from "../../../assets/articles/shifting-your-wake-time.md";
import shortDays from "../../../assets/articles/short-days.md";
import trackingWithoutWorry from "../../../assets/articles/tracking-without-worry.md";
import weekendsAndClockChanges from "../../../assets/articles/weekends-and-clock-changes.md";
import whyKeepADiary from "../../../assets/articles/why-keep-a-diary.md";
import yourCaffeineCutoff from "../../../assets/articles/your-caffeine-cutoff.md";
import yourLightSensitivity from "../../../assets/articles/your-light-sensitivity.md";

// In reading order. The picture of an article is its Ionicons icon on the sky gradient of
// skyAltitudeDeg.
export const ARTICLES = [
    {
        id: "light-sets-the-clock",
        title: "How light sets your inner clock",
        summary:
            "Your body keeps its own time, and the light after you wake is what keeps it on schedule.",
        topic: "innerClock",
        free: true,
        icon: "time",
        skyAltitudeDeg: 1,
        body: lightSetsTheClock
    },
    {
        id: "shifting-your-wake-time",
        title: "Moving your wake time, gently",
        summary:
            "Small steps and well-timed light move a wake time without taking the hours out of your sleep.",
        topic: "innerClock",
        free: false,
        icon: "footsteps",
        skyAltitudeDeg: 25,
        body: shiftingYourWakeTime
    },
    {
        id: "weekends-and-clock-changes",
        title: "Weekends and clock changes",
        summary:
            "A lie-in and a clock change are both a kind of jet lag, and both can be softened.",
        topic: "innerClock",
        free: false,
        icon: "swap-horizontal",
        skyAltitudeDeg: -4,
        body: weekendsAndClockChanges
    },
    {
        id: "indoors-is-darker",
        title: "Why indoors is darker than it looks",
        summary:
            "Even a gray sky is many times brighter than a well-lit room, though your eyes hide the difference.",
        topic: "daylight",
        free: true,
        icon: "sunny",
        skyAltitudeDeg: 1,
        body: indoorsIsDarker
    },
    {
        id: "short-days",
        title: "Getting through the short days",
        summary:
            "Winter’s daylight hides inside the working day, so it helps to know where to find it and when it turns.",
        topic: "daylight",
        free: false,
        icon: "snow",
        skyAltitudeDeg: 25,
        body: shortDays
    },
    {
        id: "reading-twilight",
        title: "A field guide to twilight",
        summary:
            "Between day and night lie three twilights, a golden hour and a blue one, each with its own look.",
        topic: "daylight",
        free: false,
        icon: "telescope",
        skyAltitudeDeg: -4,
        body: readingTwilight
    },
    {
        id: "evening-screens",
        title: "What evening screens really do",
        summary:
            "A screen brings light, lost time and a busy mind to bed, and each has a different remedy.",
        topic: "screens",
        free: true,
        icon: "phone-portrait",
        skyAltitudeDeg: -9,
        body: eveningScreens
    },
    {
        id: "lighting-an-evening",
        title: "Lighting an evening",
        summary:
            "Ordinary lamps can hold back your inner night, and a few small changes give your home a dusk.",
        topic: "screens",
        free: false,
        icon: "bulb",
        skyAltitudeDeg: -4,
        body: lightingAnEvening
    },
    {
        id: "your-light-sensitivity",
        title: "How sensitive are you to light?",
        summary:
            "People differ fiftyfold in their response to evening light, and two weeks can hint at where you stand.",
        topic: "screens",
        free: false,
        icon: "eye",
        skyAltitudeDeg: 1,
        body: yourLightSensitivity
    },
    {
        id: "how-long-caffeine-lasts",
        title: "How long caffeine lasts",
        summary:
            "Caffeine stays in the body long after its lift has faded, and often until bedtime.",
        topic: "caffeine",
        free: true,
        icon: "cafe",
        skyAltitudeDeg: 1,
        body: howLongCaffeineLasts
    },
    {
        id: "caffeine-and-the-clock",
        title: "Can coffee move your clock?",
        summary:
            "An evening espresso may do more than keep you up: it can make your whole inner day run later.",
        topic: "caffeine",
        free: false,
        icon: "hourglass",
        skyAltitudeDeg: -9,
        body: caffeineAndTheClock
    },
    {
        id: "your-caffeine-cutoff",
        title: "Finding your own cutoff",
        summary:
            "Count what you drink, work back from bedtime and test the result against your own nights.",
        topic: "caffeine",
        free: false,
        icon: "timer",
        skyAltitudeDeg: 25,
        body: yourCaffeineCutoff
    },
    {
        id: "why-keep-a-diary",
        title: "Why keep a sleep diary",
        summary:
            "A few seconds after you wake give you a truer picture of your sleep than memory can.",
        topic: "diaries",
        free: true,
        icon: "journal",
        skyAltitudeDeg: -9,
        body: whyKeepADiary
    },
    {
        id: "reading-your-stats",
        title: "Reading your own numbers",
        summary:
            "The timeline, the averages and the regularity score each answer a different question about your nights.",
        topic: "diaries",
        free: false,
        icon: "stats-chart",
        skyAltitudeDeg: 25,
        body: readingYourStats
    },
    {
        id: "tracking-without-worry",
        title: "Tracking without the worry",
        summary:
            "A log should make you think less about sleep, and it helps to know when to pause it or show it to a doctor.",
        topic: "diaries",
        free: false,
        icon: "leaf",
        skyAltitudeDeg: -4,
        body: trackingWithoutWorry
    }
];
