import { DEFAULT_CARD_ORDER } from "@/domain/schemas/settingsSchema";

export default [
    {
        name: "app-customize",
        url: "/customize",
        scenario: "sample",
        data: { settings: { hiddenCards: ["clockChange"] } }
    },
    {
        name: "app-no-cards",
        scenario: "sample",
        data: { settings: { hiddenCards: DEFAULT_CARD_ORDER } }
    },
    { name: "app-not-found", url: "/unknown" },
    { name: "app-database-failure", scenario: "databaseFailure" }
];
