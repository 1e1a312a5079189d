import { StyleSheet } from "react-native";

import ColorDot from "@/components/ColorDot";
import Text from "@/components/Text";
import { PHASE_COLORS } from "@/theme/colors";

import EventCell from "./EventCell";
import TableRow from "./TableRow";

const EventRow = ({ title, phase, cells, note }) => (
    <TableRow
        header={
            <>
                <ColorDot color={PHASE_COLORS[phase]} />
                <Text style={styles.title}>{title}</Text>
            </>
        }
        footer={
            note && (
                <Text variant="caption" color="textSecondary" align="right">
                    {note}
                </Text>
            )
        }
    >
        {cells.map((cell) => (
            <EventCell key={cell.label} {...cell} />
        ))}
    </TableRow>
);

const styles = StyleSheet.create({
    title: { flexShrink: 1 }
});

export default EventRow;
