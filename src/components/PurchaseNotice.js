import ResultNotice from "./ResultNotice";

const NOTICES = {
    cancelled: { title: "Purchase cancelled", message: "You have not been charged." },
    pending: {
        icon: "time-outline",
        title: "Waiting for the store",
        message: "Plus unlocks as soon as the payment is approved."
    },
    purchaseFailed: {
        isError: true,
        title: "The purchase did not go through",
        message: "Check your connection and try again. If you were charged, use Restore."
    },
    restored: {
        icon: "checkmark-circle-outline",
        title: "Purchase restored",
        message: "Everything in Plus is unlocked."
    },
    nothingToRestore: {
        title: "Nothing to restore",
        message: "This store account has no active Sunwake Plus purchase."
    },
    restoreFailed: {
        isError: true,
        title: "Purchases could not be restored",
        message: "The store did not answer. Please try again later."
    }
};

/** Explains a status of usePurchases; renders nothing for one that needs no explanation. */
const PurchaseNotice = ({ status }) =>
    NOTICES[status] ? <ResultNotice {...NOTICES[status]} /> : null;

export default PurchaseNotice;
