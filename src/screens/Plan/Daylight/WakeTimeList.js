import { useState } from "react";
import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import PickerDialog from "@/components/PickerDialog";
import { MAX_WAKE_TIME_COUNT } from "@/domain/schemas/settingsSchema";
import {
    WAKE_TIME_STEP_MIN,
    roundWakeTime,
    stepWakeTime,
    suggestWakeTime
} from "@/domain/sun/wakeTimes";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { useToast } from "@/hooks/useToast";
import { selectHour24, updateSettings } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

import WakeTimeRow from "./WakeTimeRow";

const WakeTimeList = ({ wakeTimes }) => {
    const dispatch = useGuardedDispatch();
    const showToast = useToast();
    const hour24 = useSelector(selectHour24);
    // wakeTimes.length is the index of a wake time that is being added.
    const [editedIndex, setEditedIndex] = useState(null);
    const hasAlternatives = wakeTimes.length > 1;

    const saveWakeTimes = (newWakeTimes) =>
        dispatch(updateSettings({ wakeTimes: newWakeTimes }));

    const listOtherWakeTimes = (excludedIndex) =>
        wakeTimes.filter((_, index) => index !== excludedIndex);

    const setWakeTime = (index, wakeTime) => {
        if (listOtherWakeTimes(index).includes(wakeTime)) {
            showToast({
                message: `${formatClockTime(wakeTime, hour24)} is already in your list.`
            });
            return;
        }
        const newWakeTimes = [...wakeTimes];

        newWakeTimes[index] = wakeTime;
        saveWakeTimes(newWakeTimes);
    };

    return (
        <>
            <ListGroup
                title="Wake times"
                footer={hasAlternatives && "The starred time is shown on your Dashboard."}
            >
                {wakeTimes.map((wakeTime, index) => (
                    // An index key keeps the focus on a step button while its time changes.
                    <WakeTimeRow
                        key={index}
                        wakeText={formatClockTime(wakeTime, hour24)}
                        isPrimary={index === 0}
                        hasAlternatives={hasAlternatives}
                        onEdit={() => setEditedIndex(index)}
                        onStep={(direction) =>
                            setWakeTime(
                                index,
                                stepWakeTime(wakeTimes, wakeTime, direction)
                            )
                        }
                        onPromote={() =>
                            saveWakeTimes([wakeTime, ...listOtherWakeTimes(index)])
                        }
                        onRemove={() => saveWakeTimes(listOtherWakeTimes(index))}
                    />
                ))}
                {wakeTimes.length < MAX_WAKE_TIME_COUNT && (
                    <ListRow
                        icon="add"
                        title="Compare another time"
                        accessoryIcon={null}
                        onPress={() => setEditedIndex(wakeTimes.length)}
                    />
                )}
            </ListGroup>
            {editedIndex !== null && (
                <PickerDialog
                    mode="time"
                    title="Wake time"
                    value={wakeTimes[editedIndex] ?? suggestWakeTime(wakeTimes)}
                    minuteInterval={WAKE_TIME_STEP_MIN}
                    onConfirm={(time) => setWakeTime(editedIndex, roundWakeTime(time))}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
};

export default WakeTimeList;
