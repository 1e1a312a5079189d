const createPlace = (name, lat, lng, timeZone) => ({
    id: name.toLowerCase(),
    name,
    lat,
    lng,
    timeZone,
    createdAt: "2027-01-01T00:00:00.000Z"
});

export const APIA = createPlace("Apia", -13.83, -171.76, "Pacific/Apia");
export const BERLIN = createPlace("Berlin", 52.52, 13.405, "Europe/Berlin");
export const LONGYEARBYEN = createPlace(
    "Longyearbyen",
    78.2,
    15.6,
    "Arctic/Longyearbyen"
);
export const MELBOURNE = createPlace("Melbourne", -37.81, 144.96, "Australia/Melbourne");
export const NEW_YORK = createPlace("New York", 40.71, -74.01, "America/New_York");
export const QUITO = createPlace("Quito", -0.23, -78.52, "America/Guayaquil");
export const REYKJAVIK = createPlace("Reykjavik", 64.15, -21.94, "Atlantic/Reykjavik");
export const SYDNEY = createPlace("Sydney", -33.87, 151.21, "Australia/Sydney");
export const TROMSO = createPlace("Tromsø", 69.65, 18.96, "Europe/Oslo");
