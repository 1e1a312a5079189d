import Svg, { Circle, G, Line, Path, Polyline, Text as SvgText } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";
import { FONTS, TYPOGRAPHY } from "@/theme/typography";
import { createTickPath, listTurns } from "@/utils/circleGeometry";

import {
    CENTER,
    HORIZON,
    VIEW_BOX,
    createRay,
    projectBearing,
    projectPosition
} from "./compassGeometry";

const CARDINAL_POINTS = ["N", "E", "S", "W"];
const TICK_LENGTH = 4;
const MINOR_TICK_PATH = createTickPath(HORIZON, listTurns(24), TICK_LENGTH);
const MAJOR_TICK_PATH = createTickPath(HORIZON, listTurns(4), TICK_LENGTH);
const LABEL_RADIUS = HORIZON.radius + 13;
const LABEL_BASELINE_OFFSET = 4;

/** Draws a calculateSunCourse result on a compass rose. */
const CompassDial = ({ course }) => {
    const theme = useTheme();
    const points = course.positions.map(projectPosition).map(({ x, y }) => `${x},${y}`);
    const eventAzimuths = [course.sunriseAzimuth, course.sunsetAzimuth].filter(
        (azimuth) => azimuth !== null
    );

    return (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <Circle
                cx={CENTER}
                cy={CENTER}
                r={HORIZON.radius}
                fill={theme.background}
                stroke={theme.border}
            />
            <Path d={MINOR_TICK_PATH} stroke={theme.textSecondary} opacity={0.35} />
            <Path d={MAJOR_TICK_PATH} stroke={theme.textSecondary} />
            {CARDINAL_POINTS.map((point, index) => {
                const { x, y } = projectBearing(index * 90, LABEL_RADIUS);

                return (
                    <SvgText
                        key={point}
                        x={x}
                        y={y + LABEL_BASELINE_OFFSET}
                        textAnchor="middle"
                        fontFamily={FONTS.medium}
                        fontSize={TYPOGRAPHY.axis.fontSize}
                        fill={index === 0 ? theme.text : theme.textSecondary}
                    >
                        {point}
                    </SvgText>
                );
            })}
            {points.length > 0 && (
                <Polyline
                    points={points.join(" ")}
                    fill="none"
                    stroke={PHASE_COLORS.golden}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            )}
            {eventAzimuths.map((azimuth) => {
                const ray = createRay(azimuth, HORIZON.radius);

                return (
                    <G key={azimuth}>
                        <Line {...ray} stroke={theme.accent} strokeDasharray="2 3" />
                        <Circle cx={ray.x2} cy={ray.y2} r={3.5} fill={theme.accent} />
                    </G>
                );
            })}
        </Svg>
    );
};

export default CompassDial;
