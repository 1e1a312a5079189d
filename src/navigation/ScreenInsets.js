import { Platform } from "react-native";

import { useLayout } from "@/hooks/useLayout";

import InsetOverride from "./InsetOverride";

/** The side bar takes the left inset, except under an iOS modal, which covers the bar. */
const ScreenInsets = ({ isModal, children }) => {
    const { isWide } = useLayout();
    const isOverSideBar = isModal && Platform.OS === "ios";

    return (
        <InsetOverride edge="left" isCovered={isWide && !isOverSideBar}>
            {children}
        </InsetOverride>
    );
};

export default ScreenInsets;
