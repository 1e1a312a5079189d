import { memo } from "react";
import Svg, { ClipPath, Defs, G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS, SKY_COLORS } from "@/theme/colors";

import { createPhasePaths, createSleepLines } from "./timelinePaths";

// A thin white line vanishes on these phases, so sleep turns dark over them.
const PALE_PHASES = ["golden", "day"];
const PALE_CLIP_ID = "paleLight";

/** Draws a timeline in a few paths; a NightBar per row would need over a thousand views. */
const TimelinePicture = ({ timeline, width, rowHeight }) => {
    const theme = useTheme();
    const phasePaths = createPhasePaths(timeline, width, rowHeight);
    const { strokeWidth, pathOnLight, pathOnTrack } = createSleepLines(
        timeline,
        width,
        rowHeight
    );

    return (
        <Svg width={width} height={timeline.rows.length * rowHeight}>
            <Defs>
                <ClipPath id={PALE_CLIP_ID}>
                    <Path d={PALE_PHASES.map((phase) => phasePaths[phase]).join("")} />
                </ClipPath>
            </Defs>
            {Object.entries(phasePaths).map(([phase, path]) => (
                <Path key={phase} d={path} fill={PHASE_COLORS[phase]} />
            ))}
            <G fill="none" strokeLinecap="round" strokeWidth={strokeWidth}>
                <Path d={pathOnLight} stroke={SKY_COLORS.text} />
                {/* The phases overlap, and the default clip rule on a phone is evenodd. */}
                <Path
                    d={pathOnLight}
                    clipRule="nonzero"
                    stroke={PHASE_COLORS.nautical}
                    clipPath={`url(#${PALE_CLIP_ID})`}
                />
                <Path d={pathOnTrack} stroke={theme.sleep} />
            </G>
        </Svg>
    );
};

export default memo(TimelinePicture);
