import { geocode } from "@/services/catalogGeocoder";

test("resolves to the matching cities of the catalog", async () => {
    const [city] = await geocode("Longyearbyen");

    expect(city).toMatchObject({ lat: 78.223, timeZone: "Arctic/Longyearbyen" });
});
