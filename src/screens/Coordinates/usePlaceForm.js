import { useMemo, useState } from "react";
import { z } from "zod";

import { applyCoordinateSign, splitCoordinatePair } from "@/domain/places/coordinates";
import { locationFormSchema, placeFormSchema } from "@/domain/schemas/placeSchema";

const COORDINATE_FIELDS = ["lat", "lng"];

const formatCoordinateText = (degrees) =>
    applyCoordinateSign(String(degrees), degrees < 0);

/**
 * Holds the text of { name, lat, lng, timeZone }. `location` is the parsed
 * { lat, lng, timeZone } while those are valid. A field's error appears once the field has
 * been left with text in it, or after validateForm(), which returns the place or undefined.
 */
export const usePlaceForm = (defaultValues) => {
    const [initialValues] = useState(defaultValues);
    const [values, setValues] = useState(initialValues);
    const [checkedFields, setCheckedFields] = useState([]);
    const { lat, lng, timeZone } = values;
    const fields = Object.keys(values);
    const { data: place, error } = placeFormSchema.safeParse(values);
    const fieldErrors = error ? z.flattenError(error).fieldErrors : {};
    const location = useMemo(
        () => locationFormSchema.safeParse({ lat, lng, timeZone }).data,
        [lat, lng, timeZone]
    );

    const changeField = (field, text) => {
        // A pair that is typed key by key would be split after its first longitude digit.
        const isPaste = Math.abs(text.length - values[field].length) !== 1;
        const pair =
            isPaste && COORDINATE_FIELDS.includes(field)
                ? splitCoordinatePair(text)
                : null;

        setValues((current) => ({ ...current, [field]: text, ...pair }));
    };

    const getFieldProps = (field) => ({
        value: values[field],
        error: checkedFields.includes(field) ? fieldErrors[field]?.[0] : undefined,
        onChangeText: (text) => changeField(field, text),
        onBlur: () => {
            if (values[field] !== "") setCheckedFields((current) => [...current, field]);
        }
    });

    const fillFromCity = (city) =>
        setValues({
            name: city.name,
            lat: formatCoordinateText(city.lat),
            lng: formatCoordinateText(city.lng),
            timeZone: city.timeZone
        });

    const validateForm = () => {
        setCheckedFields(fields);
        return place;
    };

    return {
        values,
        location,
        hasChanges: fields.some((field) => values[field] !== initialValues[field]),
        getFieldProps,
        fillFromCity,
        validateForm
    };
};
