import { chooseLeadDays, listAvailableLeadDays } from "@/domain/reminders/eventReminders";

test.each([
    ["2027-06-14T08:59:00+02:00", [0, 1, 7]],
    ["2027-06-14T09:00:00+02:00", [0, 1]],
    ["2027-06-20T09:00:00+02:00", [0]],
    ["2027-06-21T09:00:00+02:00", []]
])("at %s, the lead times for 21 June are %j", (now, expected) => {
    expect(
        listAvailableLeadDays({ date: "2027-06-21" }, "Europe/Berlin", Date.parse(now))
    ).toEqual(expected);
});

test("chooses a lead time of 1 day by default", () => {
    expect(chooseLeadDays([0, 1, 7])).toBe(1);
});

test("keeps a preferred lead time that is available", () => {
    expect(chooseLeadDays([0, 1, 7], 7)).toBe(7);
});

test("shortens a preferred lead time that has passed", () => {
    expect(chooseLeadDays([0, 1], 7)).toBe(1);
});
