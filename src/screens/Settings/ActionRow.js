import { ActivityIndicator } from "react-native";

import ListRow from "@/components/ListRow";
import { useTheme } from "@/hooks/useTheme";

/** A ListRow that runs a task in place. While isBusy it spins and ignores presses. */
const ActionRow = ({ isBusy, ...rowProps }) => {
    const theme = useTheme();

    return (
        <ListRow
            aria-busy={isBusy}
            disabled={isBusy}
            leading={isBusy ? <ActivityIndicator color={theme.accent} /> : undefined}
            accessoryIcon={null}
            {...rowProps}
        />
    );
};

export default ActionRow;
