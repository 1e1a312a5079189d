import { router } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { selectSelectedPlace } from "@/state/reducers/placesReducer";

import TimelineList from "./TimelineList";
import TimelineMap from "./TimelineMap";

// Above this count, rows of a touch target's height no longer fit on one screen.
const MAX_BAR_COUNT = 7;

const describeLight = (rows) => {
    const names = new Set(rows.filter((row) => row.place).map((row) => row.place.name));
    const sentences = [];

    if (names.size > 0) sentences.push(`Daylight in ${[...names].join(" and ")}.`);
    if (rows.some((row) => !row.place)) {
        sentences.push("Plain rows are nights in a time zone without a saved place.");
    }
    return sentences.join(" ");
};

const TimelineCard = ({ timeline }) => {
    const selectedPlace = useSelector(selectSelectedPlace);
    const isMap = timeline.rows.length > MAX_BAR_COUNT;
    const Timeline = isMap ? TimelineMap : TimelineList;
    const caption = [
        isMap && "Tap a night, or hold and slide.",
        selectedPlace && describeLight(timeline.rows)
    ]
        .filter(Boolean)
        .join(" ");

    return (
        <Card title={selectedPlace ? "Your nights against the daylight" : "Your nights"}>
            {/* The key resets the selected row with the period. */}
            <Timeline key={timeline.rows.length} timeline={timeline} />
            {caption !== "" && (
                <Text variant="caption" color="textSecondary">
                    {caption}
                </Text>
            )}
            {!selectedPlace && (
                <Button
                    label="Add a place for daylight"
                    icon="sunny-outline"
                    variant="tinted"
                    isCompact
                    onPress={() => router.navigate("/places")}
                />
            )}
        </Card>
    );
};

export default TimelineCard;
