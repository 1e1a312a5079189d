import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

const Divider = ({ style }) => {
    const theme = useTheme();

    return <View style={[{ height: 1, backgroundColor: theme.border }, style]} />;
};

export default Divider;
