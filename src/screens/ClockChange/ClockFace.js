import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { toMinuteOfDay } from "@/domain/time/clockTime";
import { HOUR_MIN } from "@/domain/time/units";
import { PHASE_COLORS, SKY_COLORS } from "@/theme/colors";
import { FONTS } from "@/theme/typography";
import {
    createArcPath,
    createTickPath,
    getCirclePoint,
    listTurns
} from "@/utils/circleGeometry";

// Lengths are in the units of the view box.
const VIEW_BOX_SIZE = 200;
const CENTER = VIEW_BOX_SIZE / 2;
const DIAL_MIN = 12 * HOUR_MIN;
const NUMERALS = [3, 6, 9, 12];
const ARROWHEAD_TURN = 0.014;

const createCircle = (radius) => ({ center: CENTER, radius });

const FACE = createCircle(84);
const ARROW = createCircle(93);
const MINUTE_TICKS = createTickPath(createCircle(79), listTurns(60), 2);
const HOUR_TICKS = createTickPath(createCircle(79), listTurns(12), 7);

const createArrowPath = (startTurn, endTurn) => {
    const baseTurn = endTurn - Math.sign(endTurn - startTurn) * ARROWHEAD_TURN;
    const [outer, tip, inner] = [
        getCirclePoint(createCircle(ARROW.radius + 5), baseTurn),
        getCirclePoint(ARROW, endTurn),
        getCirclePoint(createCircle(ARROW.radius - 5), baseTurn)
    ];
    const arrowhead = `M${outer.x} ${outer.y}L${tip.x} ${tip.y}L${inner.x} ${inner.y}`;

    return createArcPath(ARROW, startTurn, endTurn) + arrowhead;
};

const renderHand = (turn, length, strokeWidth, opacity = 1) => {
    const { x, y } = getCirclePoint(createCircle(length), turn);

    return (
        <Line
            x1={CENTER}
            y1={CENTER}
            x2={x}
            y2={y}
            stroke={SKY_COLORS.text}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            opacity={opacity}
        />
    );
};

const renderShift = (startTurn, endTurn) => (
    <>
        <Path
            d={`${createArcPath(FACE, startTurn, endTurn)}L${CENTER} ${CENTER}Z`}
            fill={PHASE_COLORS.goldenSunDown}
        />
        <Path
            d={createArrowPath(startTurn, endTurn)}
            fill="none"
            stroke={PHASE_COLORS.golden}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
        {renderHand(startTurn, 38, 5, 0.5)}
    </>
);

const renderNumeral = (hour) => {
    const { x, y } = getCirclePoint(createCircle(60), hour / 12);

    return (
        <SvgText
            key={hour}
            x={x}
            y={y + 5}
            fontFamily={FONTS.regular}
            fontSize={14}
            textAnchor="middle"
            fill={SKY_COLORS.text}
        >
            {hour}
        </SvgText>
    );
};

/** Shows clockTime, and highlights the shiftMin by which the hour hand has just jumped. */
const ClockFace = ({ clockTime, shiftMin = 0, size }) => {
    const minuteOfDay = toMinuteOfDay(clockTime);
    const hourTurn = minuteOfDay / DIAL_MIN;

    return (
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
            <Circle cx={CENTER} cy={CENTER} r={FACE.radius} fill={SKY_COLORS.control} />
            {shiftMin !== 0 && renderShift(hourTurn - shiftMin / DIAL_MIN, hourTurn)}
            <Path d={MINUTE_TICKS} stroke={SKY_COLORS.text} opacity={0.45} />
            <Path
                d={HOUR_TICKS}
                stroke={SKY_COLORS.text}
                strokeWidth={1.5}
                strokeLinecap="round"
            />
            {NUMERALS.map(renderNumeral)}
            {renderHand(minuteOfDay / HOUR_MIN, 50, 2.5)}
            {renderHand(hourTurn, 38, 5)}
            <Circle cx={CENTER} cy={CENTER} r={5} fill={SKY_COLORS.text} />
            <Circle cx={CENTER} cy={CENTER} r={2} fill={PHASE_COLORS.golden} />
        </Svg>
    );
};

export default ClockFace;
