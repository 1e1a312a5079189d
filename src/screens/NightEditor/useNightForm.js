import { useRef, useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";

import { nightFieldsSchema } from "@/domain/schemas/nightSchema";
import { createNowChanges, resolveDraft } from "@/domain/sleep/nightDraft";
import { useDeleteNight } from "@/hooks/useDeleteNight";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import {
    selectCurrentTime,
    selectDeviceDate,
    selectDeviceTimeZone
} from "@/state/reducers/clockReducer";
import { saveNight } from "@/state/reducers/nightsReducer";

/**
 * Holds the draft of storedNight, which is null for a new night. `night` is the draft as it
 * would be stored, and `error` the message that prevents that, if any.
 */
export const useNightForm = (storedNight, initialDraft) => {
    const store = useStore();
    const deviceTimeZone = useSelector(selectDeviceTimeZone);
    const today = useSelector(selectDeviceDate);
    const guardedDispatch = useGuardedDispatch();
    const deleteNight = useDeleteNight();
    const [draft, setDraft] = useState(initialDraft);
    const leaveScreen = useDiscardGuard(!shallowEqual(draft, initialDraft));
    const isSubmittedRef = useRef(false);

    const night = resolveDraft(draft, storedNight, deviceTimeZone);
    const error = nightFieldsSchema.safeParse(night).error?.issues[0].message;

    const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

    // An evening bedtime would move a finished night to tomorrow, and so remove it from today.
    const canSetTimeToNow = (field) =>
        draft.date >= today && !(field === "bedtime" && storedNight?.wakeTime);

    const setTimeToNow = (field) =>
        updateDraft(
            createNowChanges(field, selectCurrentTime(store.getState()), {
                draft,
                storedNight,
                deviceTimeZone
            })
        );

    // The buttons stay under the finger while the screen closes, so only one write runs.
    const submitOnce = async (writeNight) => {
        if (isSubmittedRef.current) return;

        isSubmittedRef.current = true;
        if (await writeNight()) leaveScreen();
        else isSubmittedRef.current = false;
    };

    return {
        draft,
        night,
        error,
        updateDraft,
        canSetTimeToNow,
        setTimeToNow,
        submitSave: () =>
            submitOnce(() =>
                guardedDispatch(saveNight({ ...night, id: storedNight?.id }))
            ),
        submitDelete: () => submitOnce(() => deleteNight(storedNight))
    };
};
