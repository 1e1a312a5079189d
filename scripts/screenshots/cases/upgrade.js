const NEVER_MS = 600_000;
const UPGRADE = { scenario: "sample", url: "/upgrade" };

const clickButton = (name) => (page) => page.getByRole("button", { name }).click();
const startTrial = clickButton("Start 7 free days");

export default [
    { ...UPGRADE, name: "upgrade-offer" },
    { ...UPGRADE, name: "upgrade-feature", url: "/upgrade?feature=rhythm" },
    { ...UPGRADE, name: "upgrade-loading", billing: { productsDelayMs: NEVER_MS } },
    { ...UPGRADE, name: "upgrade-unavailable", billing: { isAvailable: false } },
    {
        ...UPGRADE,
        name: "upgrade-purchasing",
        billing: { delayMs: NEVER_MS },
        prepare: startTrial
    },
    { ...UPGRADE, name: "upgrade-success", prepare: startTrial },
    {
        ...UPGRADE,
        name: "upgrade-cancelled",
        billing: { outcome: "cancel" },
        prepare: startTrial
    },
    {
        ...UPGRADE,
        name: "upgrade-pending",
        billing: { outcome: "defer" },
        prepare: startTrial
    },
    { ...UPGRADE, name: "upgrade-failed", scenario: "storeFailure", prepare: startTrial },
    {
        ...UPGRADE,
        name: "upgrade-nothing-to-restore",
        prepare: clickButton("Restore purchases")
    },
    { ...UPGRADE, name: "upgrade-already-plus", scenario: "plus" },
    { name: "legal-terms", scenario: "sample", url: "/terms" },
    { name: "legal-privacy", scenario: "sample", url: "/privacy" }
];
