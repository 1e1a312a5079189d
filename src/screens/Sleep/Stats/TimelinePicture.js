import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS, SKY_COLORS } from "@/theme/colors";

import { createPhasePaths, createSleepPath } from "./timelinePaths";

const SLEEP_HEIGHT_RATIO = 0.5;
const OUTLINE_WIDTH = 0.75;

/** Draws a timeline in ten paths; a NightBar per row would need over a thousand views. */
const TimelinePicture = ({ timeline, width, rowHeight }) => {
    const theme = useTheme();
    const sleepHeight = rowHeight * SLEEP_HEIGHT_RATIO;
    const pathOnLight = createSleepPath(timeline, width, rowHeight, (row) => row.place);
    const pathOnTrack = createSleepPath(timeline, width, rowHeight, (row) => !row.place);

    return (
        <Svg width={width} height={timeline.rows.length * rowHeight}>
            {createPhasePaths(timeline, width, rowHeight).map(({ phase, path }) => (
                <Path key={phase} d={path} fill={PHASE_COLORS[phase]} />
            ))}
            <G fill="none" strokeLinecap="round" strokeWidth={sleepHeight}>
                <Path
                    d={pathOnLight}
                    stroke={PHASE_COLORS.night}
                    strokeOpacity={0.55}
                    strokeWidth={sleepHeight + 2 * OUTLINE_WIDTH}
                />
                <Path d={pathOnLight} stroke={SKY_COLORS.text} />
                <Path d={pathOnTrack} stroke={theme.sleep} />
            </G>
        </Svg>
    );
};

export default memo(TimelinePicture);
