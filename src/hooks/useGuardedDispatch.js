import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { useToast } from "./useToast";

const DEFAULT_FAILURE_MESSAGE = "That could not be saved. Please try again.";

/**
 * Returns a dispatch for thunks that write. It resolves to true on success; on failure it
 * shows failureMessage with the cause and resolves to false.
 */
export const useGuardedDispatch = () => {
    const dispatch = useDispatch();
    const showToast = useToast();

    return useCallback(
        async (thunk, failureMessage = DEFAULT_FAILURE_MESSAGE) => {
            try {
                await dispatch(thunk);
                return true;
            } catch (error) {
                showToast({ message: failureMessage, detail: error.message });
                return false;
            }
        },
        [dispatch, showToast]
    );
};
