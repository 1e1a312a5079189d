import { readUserData } from "@/database/queries";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { confirmTime, pressButton } from "../../support/userActions";

export const NIGHT = createNight({
    date: "2027-04-13",
    bedtime: "23:30",
    wakeTime: "07:00",
    quality: 4,
    awakenings: 1,
    note: "Rain"
});

export const readNights = (database) => readUserData(database).nights;

/** Opens the editor from the log: on storedNight's row if given, else with Add. */
export const openEditor = async (storedNight, options) => {
    const app = await renderApp({
        url: "/sleep",
        data: { places: [BERLIN], nights: storedNight ? [storedNight] : [] },
        ...options
    });

    await pressButton(storedNight ? /^\w+day \d+ / : "Add night");
    return app;
};

/** label is "Bedtime" or "Wake time". */
export const pickTime = async (label, clockTime) => {
    await pressButton(new RegExp(`^${label},`));
    await confirmTime(clockTime);
};
