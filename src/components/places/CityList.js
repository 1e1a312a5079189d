import ListGroup from "../ListGroup";
import CityRow from "./CityRow";

const CityList = ({ cities, onSelect, ...groupProps }) => (
    <ListGroup {...groupProps}>
        {cities.map((city) => (
            <CityRow
                key={`${city.name},${city.lat},${city.lng}`}
                city={city}
                onPress={() => onSelect(city)}
            />
        ))}
    </ListGroup>
);

export default CityList;
