import { useSharedValue } from "react-native-reanimated";

import Sky from "./Sky";

// A generic day that peaks at 42° shortly after noon; it belongs to no place.
const ALTITUDES = Array.from(
    { length: 97 },
    (_, index) => 8 + 34 * Math.cos(2 * Math.PI * (index / 96 - 0.54))
);

// Positions along ALTITUDES at which the sun is at about +1.5°, +1° and −0.5°.
const PROGRESS = { sunrise: 0.26, sunset: 0.823, afterglow: 0.83 };

/** A still Sky for illustration; scene is "sunrise", "sunset" or "afterglow". */
const DecorativeSky = ({ scene = "sunrise", ...geometry }) => {
    const progress = useSharedValue(PROGRESS[scene]);

    return <Sky altitudes={ALTITUDES} progress={progress} {...geometry} />;
};

export default DecorativeSky;
