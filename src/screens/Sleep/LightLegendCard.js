import { useSelector } from "react-redux";

import Card from "@/components/Card";
import PhaseLegend from "@/components/PhaseLegend";
import { selectPlaces } from "@/state/reducers/placesReducer";

const LightLegendCard = () => {
    const hasPlaces = useSelector(selectPlaces).length > 0;

    if (!hasPlaces) return null;
    return (
        <Card title="The light behind your sleep">
            <PhaseLegend />
        </Card>
    );
};

export default LightLegendCard;
