import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Icon from "@/components/Icon";
import { SEASON_ICONS } from "@/components/seasons/seasonIcons";
import { SEASON_NAMES } from "@/domain/seasons/seasons";
import { useTheme } from "@/hooks/useTheme";
import { SEASON_COLORS } from "@/theme/colors";
import { createTickPath, getCirclePoint, listTurns } from "@/utils/circleGeometry";

const WEEK_TURNS = listTurns(52);
const SEASON_TURNS = listTurns(SEASON_NAMES.length);
const ICON_SIZE = 18;

/** The inside of the ring: a tick per week and an icon per season. */
const CompassDial = ({ seasonName, size }) => {
    const theme = useTheme();
    const center = size / 2;
    const tickCircle = { center, radius: center - 7 };
    const iconCircle = { center, radius: center - 28 };

    return (
        <View>
            <Svg width={size} height={size}>
                <Path
                    d={createTickPath(tickCircle, WEEK_TURNS, 4)}
                    stroke={theme.textSecondary}
                    strokeOpacity={0.35}
                    strokeWidth={1.25}
                    strokeLinecap="round"
                />
                <Path
                    d={createTickPath(tickCircle, SEASON_TURNS, 10)}
                    stroke={theme.textSecondary}
                    strokeWidth={1.5}
                    strokeLinecap="round"
                />
            </Svg>
            {SEASON_NAMES.map((name, index) => {
                const { x, y } = getCirclePoint(
                    iconCircle,
                    (index + 0.5) / SEASON_NAMES.length
                );

                return (
                    <Icon
                        key={name}
                        name={SEASON_ICONS[name]}
                        size={ICON_SIZE}
                        color={SEASON_COLORS[name]}
                        style={[
                            styles.icon,
                            { left: x, top: y, opacity: name === seasonName ? 1 : 0.6 }
                        ]}
                    />
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    icon: { position: "absolute", marginLeft: -ICON_SIZE / 2, marginTop: -ICON_SIZE / 2 }
});

export default CompassDial;
