import { geocode } from "@/services/catalogGeocoder";

import { searchPlaces } from "../../support/placeActions";
import { renderApp } from "../../support/renderApp";

const isCatalogLoaded = () =>
    require.resolve("../../../assets/cities/catalog.json") in require.cache;

test("loads the catalog on the first search and not before", async () => {
    await renderApp({ url: "/places", services: { geocode } });
    expect(isCatalogLoaded()).toBe(false);

    await searchPlaces("Lisbon");

    expect(isCatalogLoaded()).toBe(true);
});
