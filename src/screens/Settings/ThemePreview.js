import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import { applyOpacity } from "@/theme/colors";

/** A miniature screen in palette: the sun's path above a card with text and a night. */
const ThemePreview = ({ palette, height }) => (
    <Svg
        width="100%"
        height={height}
        viewBox="0 0 96 76"
        style={{ backgroundColor: palette.background }}
    >
        <Line x1={8} y1={33} x2={88} y2={33} stroke={palette.border} strokeWidth={1.5} />
        <Path
            d="M12 33 Q48 -1 84 33"
            fill={applyOpacity(palette.accent, 0.12)}
            stroke={palette.accent}
            strokeWidth={1.5}
            strokeLinecap="round"
        />
        <Circle cx={62} cy={18.6} r={9} fill={applyOpacity(palette.accent, 0.22)} />
        <Circle cx={62} cy={18.6} r={5} fill={palette.accent} />
        <Rect x={8} y={40} width={80} height={29} rx={7} fill={palette.surface} />
        <Rect x={15} y={46} width={26} height={5} rx={2.5} fill={palette.text} />
        <Rect x={65} y={47} width={16} height={3} rx={1.5} fill={palette.textSecondary} />
        <Rect x={15} y={57} width={66} height={6} rx={3} fill={palette.border} />
        <Rect x={28} y={57} width={36} height={6} rx={3} fill={palette.sleep} />
    </Svg>
);

export default ThemePreview;
