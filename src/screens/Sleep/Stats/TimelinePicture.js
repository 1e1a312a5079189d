import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";
import { SLEEP_ON_LIGHT_COLORS } from "@/theme/sleepColors";

import { createPhasePaths, createSleepLines } from "./timelinePaths";

// The outline is a wider line under the fill. In thin rows, adjacent outlines coincide.
const OUTLINE_WIDTH = 0.75;
const MAX_FILL_WIDTH = 7;

/** Draws a timeline in a few paths; a NightBar per row would need over a thousand views. */
const TimelinePicture = ({ timeline, width, rowHeight }) => {
    const theme = useTheme();
    const fillWidth = Math.min(MAX_FILL_WIDTH, rowHeight - OUTLINE_WIDTH);
    const phasePaths = createPhasePaths(timeline, width, rowHeight);
    const { pathOnLight, pathOnTrack } = createSleepLines(
        timeline,
        width,
        rowHeight,
        fillWidth
    );

    return (
        <Svg width={width} height={timeline.rows.length * rowHeight}>
            {Object.entries(phasePaths).map(([phase, path]) => (
                <Path key={phase} d={path} fill={PHASE_COLORS[phase]} />
            ))}
            <G fill="none" strokeLinecap="round" strokeWidth={fillWidth}>
                <Path
                    d={pathOnLight}
                    stroke={SLEEP_ON_LIGHT_COLORS.outline}
                    strokeWidth={fillWidth + 2 * OUTLINE_WIDTH}
                />
                <Path d={pathOnLight} stroke={SLEEP_ON_LIGHT_COLORS.fill} />
                <Path d={pathOnTrack} stroke={theme.sleep} />
            </G>
        </Svg>
    );
};

export default memo(TimelinePicture);
