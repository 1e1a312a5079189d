import { deleteNight, restoreNight } from "@/state/reducers/nightsReducer";

import { useGuardedDispatch } from "./useGuardedDispatch";
import { useToast } from "./useToast";

/** Returns a function that deletes a night, offers Undo and resolves to true on success. */
export const useDeleteNight = () => {
    const guardedDispatch = useGuardedDispatch();
    const showToast = useToast();

    return async (night) => {
        const isDeleted = await guardedDispatch(
            deleteNight(night.id),
            "The night could not be deleted."
        );

        if (isDeleted) {
            showToast({
                message: "Night deleted",
                actionLabel: "Undo",
                onAction: () =>
                    guardedDispatch(
                        restoreNight(night),
                        "The night could not be restored."
                    )
            });
        }
        return isDeleted;
    };
};
