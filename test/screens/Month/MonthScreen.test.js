import { screen } from "@testing-library/react-native";

import { BERLIN, LONGYEARBYEN, REYKJAVIK } from "../../../dev/samplePlaces";
import { purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const renderMonth = (month, place = BERLIN, isPlus = true) =>
    renderApp({ url: `/month?month=${month}`, data: { places: [place] }, isPlus });

const getRows = () => screen.getAllByLabelText(/, Sunrise /);

const getRow = (dateText) =>
    screen.getByLabelText(new RegExp(`day ${dateText}, Sunrise`));

test("asks for a place when there is none", async () => {
    await renderApp({ url: "/month", isPlus: true });

    expect(screen.getByText("Add a place")).toBeOnTheScreen();
});

test("shows only today's row without Plus", async () => {
    await renderMonth("2028-02", BERLIN, false);

    expect(getRows()).toEqual([getRow("14 April")]);
});

test("shows the linked month after a purchase", async () => {
    await renderMonth("2028-02", BERLIN, false);
    await pressButton("See Sunwake Plus");

    await purchasePlus();

    expect(getRows()).toHaveLength(29);
});

test("opens on the current month", async () => {
    await renderApp({ url: "/month", data: { places: [BERLIN] }, isPlus: true });

    expect(getRow("14 April")).toHaveAccessibleName(
        "Today, Wednesday 14 April, Sunrise 06:12, Sunset 20:03, Daylight 13 h 51 min +4 min 00 s"
    );
});

test("marks a sunset after midnight", async () => {
    await renderMonth("2027-06", REYKJAVIK);

    expect(getRow("21 June")).toHaveAccessibleName(/Sunset 00:04 \+1 day/);
});

test("explains a missing sunrise", async () => {
    await renderMonth("2027-12", LONGYEARBYEN);

    expect(getRow("1 December")).toHaveAccessibleName(/Sunrise Sun stays down/);
});

test("notes a clock change", async () => {
    await renderMonth("2027-03");

    expect(getRow("28 March")).toHaveTextContent(/Clocks go forward 1 h/);
});

test("steps into the next year", async () => {
    await renderMonth("2027-12");

    await pressButton("Next month");

    expect(screen.getByText("January 2028")).toBeOnTheScreen();
});

test("opens a row's date on the Sun tab", async () => {
    const { getPathname } = await renderMonth("2027-06");

    await pressButton(/^Monday 21 June/);

    expect(getPathname()).toBe("/sun");
    expect(screen.getByText("21:33")).toBeOnTheScreen();
});

test("offers the current month for an invalid one", async () => {
    await renderMonth("2027-13");

    await pressButton("Show this month");

    expect(screen.getByText("April 2027")).toBeOnTheScreen();
});
