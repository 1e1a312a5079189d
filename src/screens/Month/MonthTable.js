import { useMemo } from "react";

import ListGroup from "@/components/ListGroup";
import { calculateMonthTable } from "@/domain/year/monthTable";

import MonthRow from "./MonthRow";

const MonthTable = ({ place, month, today }) => {
    const rows = useMemo(() => calculateMonthTable(place, month), [place, month]);

    return (
        <ListGroup footer="Times are local to the place and assume a free horizon.">
            {rows.map((row) => (
                <MonthRow
                    key={row.date}
                    row={row}
                    timeZone={place.timeZone}
                    isToday={row.date === today}
                />
            ))}
        </ListGroup>
    );
};

export default MonthTable;
