import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useStore } from "react-redux";

import { createNightDraft } from "@/domain/sleep/nightDraft";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectNights } from "@/state/reducers/nightsReducer";

import MissingNight from "./MissingNight";
import NightForm from "./NightForm";
import { parseDraftParams } from "./draftParams";

/** Edits the night ?id=, or a new one that ?date=, ?bedtime= and ?wakeTime= can prefill. */
const NightEditorScreen = () => {
    const { id, date, bedtime, wakeTime } = useLocalSearchParams();
    const store = useStore();

    // Read without subscribing, so that the form outlasts a deletion while it closes.
    const storedNight = useMemo(
        () => selectNights(store.getState()).find((night) => night.id === id) ?? null,
        [store, id]
    );

    if (id && !storedNight) return <MissingNight />;

    const initialDraft = storedNight
        ? createNightDraft(storedNight)
        : parseDraftParams(
              { date, bedtime, wakeTime },
              selectDeviceDate(store.getState())
          );

    return (
        <NightForm
            key={id ?? date}
            storedNight={storedNight}
            initialDraft={initialDraft}
        />
    );
};

export default NightEditorScreen;
