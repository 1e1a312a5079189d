import Svg, { Circle, Path } from "react-native-svg";

import { SEASON_NAMES } from "@/domain/seasons/seasons";
import { useTheme } from "@/hooks/useTheme";
import { SEASON_COLORS } from "@/theme/colors";
import { createArcPath, getCirclePoint } from "@/utils/circleGeometry";

const QUARTER_TURN = 0.25;

/** Draws the seasons clockwise from winter, and fills the current one up to its progress. */
const SeasonRing = ({ season, size, strokeWidth, gap }) => {
    const theme = useTheme();
    const circle = { center: size / 2, radius: (size - strokeWidth) / 2 };
    // A round cap extends past its arc by half the stroke width.
    const insetTurn = (strokeWidth + gap) / 2 / (2 * Math.PI * circle.radius);

    const getTurn = (seasonName, progress) =>
        SEASON_NAMES.indexOf(seasonName) * QUARTER_TURN +
        insetTurn +
        progress * (QUARTER_TURN - 2 * insetTurn);

    const renderArc = (seasonName, progress, opacity) => (
        <Path
            key={seasonName}
            d={createArcPath(
                circle,
                getTurn(seasonName, 0),
                getTurn(seasonName, progress)
            )}
            stroke={SEASON_COLORS[seasonName]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeOpacity={opacity}
            fill="none"
        />
    );
    const marker = getCirclePoint(circle, getTurn(season.name, season.progress));

    return (
        <Svg width={size} height={size}>
            {SEASON_NAMES.map((seasonName) => renderArc(seasonName, 1, 0.35))}
            {renderArc(season.name, season.progress, 1)}
            {/* An arc of zero length draws nothing, so its cap is a circle of its own. */}
            <Circle
                cx={marker.x}
                cy={marker.y}
                r={strokeWidth / 2}
                fill={SEASON_COLORS[season.name]}
            />
            <Circle cx={marker.x} cy={marker.y} r={strokeWidth * 0.3} fill={theme.text} />
        </Svg>
    );
};

export default SeasonRing;
