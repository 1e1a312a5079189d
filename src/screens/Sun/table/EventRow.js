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
                <Text>{title}</Text>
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

export default EventRow;
