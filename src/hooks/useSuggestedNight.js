import { nanoid } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { useSelector, useStore } from "react-redux";

import { getNightClockTimes } from "@/domain/sleep/nightTimes";
import { deleteNight, saveNight } from "@/state/reducers/nightsReducer";
import { selectSuggestedNight } from "@/state/selectors/nightSelectors";

import { useGuardedDispatch } from "./useGuardedDispatch";
import { useToast } from "./useToast";

/** Returns { suggestion, saveSuggestion, adjustSuggestion }; suggestion can be null. */
export const useSuggestedNight = () => {
    const store = useStore();
    const suggestion = useSelector(selectSuggestedNight);
    const guardedDispatch = useGuardedDispatch();
    const showToast = useToast();

    const saveSuggestion = async () => {
        // A second tap can arrive before the render that removes the button.
        if (!selectSuggestedNight(store.getState())) return;

        const id = nanoid();
        if (await guardedDispatch(saveNight({ ...suggestion, id }))) {
            showToast({
                message: "Night logged",
                actionLabel: "Undo",
                onAction: () =>
                    guardedDispatch(deleteNight(id), "The night could not be removed.")
            });
        }
    };

    const adjustSuggestion = () =>
        router.navigate({
            pathname: "/night",
            params: { date: suggestion.date, ...getNightClockTimes(suggestion) }
        });

    return { suggestion, saveSuggestion, adjustSuggestion };
};
