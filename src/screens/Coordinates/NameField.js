import { useDeferredValue, useMemo } from "react";

import TextField from "@/components/TextField";
import CityList from "@/components/places/CityList";
import { searchCities } from "@/domain/places/citySearch";

export const MAX_NAME_LENGTH = 60;

const MAX_SUGGESTION_COUNT = 3;

/** The name input, which suggests catalog cities while isSuggesting is true. */
const NameField = ({ value, isSuggesting, onCitySelect, ...fieldProps }) => {
    // The first search loads the catalog, which must not delay the screen's first frame.
    const query = useDeferredValue(value, "");
    const cities = useMemo(
        () => (isSuggesting ? searchCities(query).slice(0, MAX_SUGGESTION_COUNT) : []),
        [isSuggesting, query]
    );

    return (
        <>
            <TextField
                label="Name"
                placeholder="A city or any name"
                value={value}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                {...fieldProps}
            />
            {cities.length > 0 && (
                <CityList title="Suggestions" cities={cities} onSelect={onCitySelect} />
            )}
        </>
    );
};

export default NameField;
