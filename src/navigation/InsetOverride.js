import { useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Sets the inset of `edge` to 0 for children while a bar covers that edge. */
const InsetOverride = ({ edge, isCovered, children }) => {
    const insets = useSafeAreaInsets();
    const childInsets = useMemo(
        () => (isCovered ? { ...insets, [edge]: 0 } : insets),
        [insets, edge, isCovered]
    );

    return <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>;
};

export default InsetOverride;
