import { screen } from "@testing-library/react-native";

import { BERLIN } from "../../dev/samplePlaces";
import { createFakeNotifier } from "../support/fakeNotifier";
import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

test("reverts the next solstice's toggle and shows the help note when permission is denied", async () => {
    const notifier = createFakeNotifier({ permissionStatus: "denied" });
    await renderApp({
        url: "/events",
        data: { places: [BERLIN] },
        services: { notifier }
    });

    await pressControl("switch", /Summer solstice/);

    expect(screen.getByRole("switch", { name: /Summer solstice/ })).not.toBeChecked();
    expect(
        screen.getByText(/Allow notifications for Sunwake in your system settings/)
    ).toBeOnTheScreen();
    expect(notifier.schedule).not.toHaveBeenCalled();
});
