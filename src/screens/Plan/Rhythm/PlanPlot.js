import { Fragment } from "react";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";
import { useSelector } from "react-redux";

import { getPlanEndDate } from "@/domain/rhythm/planSchedule";
import { useTheme } from "@/hooks/useTheme";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { FONTS, TYPOGRAPHY } from "@/theme/typography";
import { formatDate } from "@/utils/formatDate";
import { formatClockTime } from "@/utils/formatTime";

import { calculatePlanChartGeometry } from "./planChartGeometry";

const DATE_LABEL_WIDTH = 40;
const MIN_DOT_RADIUS = 3;
const MAX_DOT_RADIUS = 5;

const PlanPlot = ({ plan, observedWakes, today, width, height }) => {
    const theme = useTheme();
    const hour24 = useSelector(selectHour24);
    const plot = {
        left: hour24 ? 40 : 56,
        right: width - 2,
        top: 8,
        bottom: height - 28
    };
    const { dayWidth, getDateX, targetPath, ticks, dots } = calculatePlanChartGeometry(
        plan,
        observedWakes,
        plot
    );
    const dotRadius = Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, dayWidth / 2));
    const endDate = getPlanEndDate(plan);
    const isTodayVisible = today >= plan.startDate && getDateX(today) <= plot.right;

    const getLabelX = (date) => Math.min(getDateX(date), width - DATE_LABEL_WIDTH / 2);
    const isClearOfToday = (date) =>
        !isTodayVisible ||
        Math.abs(getLabelX(date) - getLabelX(today)) >= DATE_LABEL_WIDTH;
    const labelProps = {
        fontFamily: FONTS.regular,
        fontSize: TYPOGRAPHY.axis.fontSize,
        fill: theme.textSecondary
    };
    const dateLabelProps = { ...labelProps, y: height - 4, textAnchor: "middle" };

    return (
        <Svg width={width} height={height}>
            {ticks.map(({ y, clockTime }) => (
                <Fragment key={y}>
                    <Line
                        x1={plot.left}
                        x2={plot.right}
                        y1={y}
                        y2={y}
                        stroke={theme.border}
                    />
                    <SvgText {...labelProps} y={y + 4}>
                        {formatClockTime(clockTime, hour24)}
                    </SvgText>
                </Fragment>
            ))}
            {[plan.startDate, endDate].filter(isClearOfToday).map((date) => (
                <SvgText key={date} {...dateLabelProps} x={getLabelX(date)}>
                    {formatDate(date, "d MMM")}
                </SvgText>
            ))}
            {isTodayVisible && (
                <>
                    <Line
                        x1={getDateX(today)}
                        x2={getDateX(today)}
                        y1={plot.top}
                        y2={plot.bottom + 8}
                        stroke={theme.textSecondary}
                        strokeOpacity={0.5}
                        strokeDasharray="2 4"
                    />
                    <SvgText
                        {...dateLabelProps}
                        x={getLabelX(today)}
                        fontFamily={FONTS.medium}
                        fill={theme.text}
                    >
                        Today
                    </SvgText>
                </>
            )}
            <Path
                d={targetPath}
                fill="none"
                stroke={theme.accent}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <G fill={theme.sleep} stroke={theme.surface} strokeWidth={dotRadius / 3}>
                {dots.map(({ date, x, y }) => (
                    <Circle key={date} cx={x} cy={y} r={dotRadius} />
                ))}
            </G>
        </Svg>
    );
};

export default PlanPlot;
