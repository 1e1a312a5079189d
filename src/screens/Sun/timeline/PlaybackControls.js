import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import { SPACING } from "@/theme/metrics";

import AdjustableTime from "./AdjustableTime";
import Scrubber from "./Scrubber";

const PlaybackControls = ({ timeline, timeZone, isAtNow, onNowPress }) => (
    <View style={styles.row}>
        <IconButton
            icon={timeline.isPlaying ? "pause" : "play"}
            label={timeline.isPlaying ? "Pause" : "Play the day"}
            size={20}
            color="onAccent"
            background="accent"
            onPress={timeline.isPlaying ? timeline.pausePlayback : timeline.startPlayback}
        />
        <AdjustableTime timeline={timeline} timeZone={timeZone} style={styles.scrubber}>
            <Scrubber timeline={timeline} />
        </AdjustableTime>
        <Button
            variant="plain"
            tone={isAtNow ? "textSecondary" : "accent"}
            label="Now"
            aria-selected={isAtNow}
            onPress={onNowPress}
            style={styles.nowButton}
        />
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    scrubber: { flex: 1, marginLeft: SPACING.xs },
    nowButton: { paddingHorizontal: SPACING.sm }
});

export default PlaybackControls;
