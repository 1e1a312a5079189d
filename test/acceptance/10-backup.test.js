import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { readUserData } from "@/database/queries";

import { createNight } from "../../dev/sampleData";
import { createPickedFile } from "../support/fakeServices";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";

const NIGHTS = [
    createNight({
        date: "2027-04-14",
        bedtime: "23:30",
        wakeTime: "07:00",
        quality: 4,
        awakenings: 0,
        note: 'Window open, "quiet" 😴'
    }),
    createNight({ date: "2027-04-13" })
];

const navigateTo = (href) => act(async () => router.navigate(href));

test("restores deleted nights exactly from an exported backup", async () => {
    const { services, database } = await renderApp({
        url: "/settings",
        data: { nights: NIGHTS }
    });
    await pressButton(/^Export backup/);
    const [{ name, text }] = services.files.shareTextFile.mock.lastCall;

    for (const { id } of NIGHTS) {
        await navigateTo({ pathname: "/night", params: { id } });
        await pressButton("Delete night");
    }
    expect(readUserData(database).nights).toEqual([]);

    services.files.pickFile.mockResolvedValue(createPickedFile(name, text));
    await pressButton(/^Import backup/);
    await navigateTo("/sleep");

    expect(readUserData(database).nights).toEqual(NIGHTS);
    expect(screen.getByText(NIGHTS[0].note)).toBeOnTheScreen();
});
