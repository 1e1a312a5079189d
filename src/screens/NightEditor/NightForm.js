import { useEffect, useRef } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";

import Button from "@/components/Button";
import ClockTimeRow from "@/components/ClockTimeRow";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import { useLayout } from "@/hooks/useLayout";
import { useReducedMotion } from "@/hooks/useReducedMotion";

import AwakeningsCard from "./AwakeningsCard";
import DurationCard from "./DurationCard";
import EditorHeader from "./EditorHeader";
import NoteField from "./NoteField";
import OtherEntriesNotice from "./OtherEntriesNotice";
import QualityCard from "./QualityCard";
import TimeCard from "./TimeCard";
import { TIME_FIELDS } from "./timeFields";
import { useNightForm } from "./useNightForm";

const NightForm = ({ storedNight, initialDraft }) => {
    const {
        draft,
        night,
        error,
        updateDraft,
        canSetTimeToNow,
        setTimeToNow,
        submitSave,
        submitDelete
    } = useNightForm(storedNight, initialDraft);
    const { isWide } = useLayout();
    const animated = !useReducedMotion();
    const scrollRef = useRef(null);

    // The note is the only text field, and is at the end.
    useEffect(() => {
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            scrollRef.current.scrollToEnd({ animated })
        );

        return () => subscription.remove();
    }, [animated]);

    const showError = () => {
        Keyboard.dismiss();
        scrollRef.current.scrollTo({ y: 0, animated });
        AccessibilityInfo.announceForAccessibility(error);
    };

    return (
        <Screen
            hasColumns
            scrollRef={scrollRef}
            header={
                <EditorHeader
                    date={draft.date}
                    onDateChange={(date) => updateDraft({ date })}
                />
            }
            footer={
                <Button
                    label="Save night"
                    tone="sleep"
                    onPress={error ? showError : submitSave}
                    style={isWide && styles.wideSave}
                />
            }
        >
            <ClockTimeRow>
                {Object.keys(TIME_FIELDS).map((field) => (
                    <TimeCard
                        key={field}
                        field={field}
                        isoDateTime={night[field]}
                        onChange={(clockTime) => updateDraft({ [field]: clockTime })}
                        onNow={canSetTimeToNow(field) ? () => setTimeToNow(field) : null}
                    />
                ))}
            </ClockTimeRow>
            <DurationCard night={night} error={error} onChange={updateDraft} />
            <OtherEntriesNotice date={draft.date} id={storedNight?.id} />
            <Columns
                left={
                    <QualityCard
                        quality={draft.quality}
                        onChange={(quality) => updateDraft({ quality })}
                    />
                }
                right={
                    <>
                        <AwakeningsCard
                            awakenings={draft.awakenings}
                            onChange={(awakenings) => updateDraft({ awakenings })}
                        />
                        <NoteField
                            note={draft.note}
                            onChange={(note) => updateDraft({ note })}
                        />
                    </>
                }
            />
            {storedNight && (
                <Button
                    label="Delete night"
                    icon="trash-outline"
                    variant="plain"
                    tone="danger"
                    onPress={submitDelete}
                    style={styles.delete}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    delete: { alignSelf: "center" },
    wideSave: { alignSelf: "center", width: "50%" }
});

export default NightForm;
