import { act } from "@testing-library/react-native";

import { BERLIN } from "../../dev/samplePlaces";
import { createFakeNotifier } from "../support/fakeNotifier";
import { renderApp } from "../support/renderApp";

test("opens Events when a notification is tapped", async () => {
    const { services, getPathname } = await renderApp({ data: { places: [BERLIN] } });

    await act(async () => services.notifier.emitResponse());

    expect(getPathname()).toBe("/events");
});

test("opens Events when a notification launched the app", async () => {
    const { getPathname } = await renderApp({
        data: { places: [BERLIN] },
        services: { notifier: createFakeNotifier({ hasLaunchResponse: true }) }
    });

    expect(getPathname()).toBe("/events");
});
