import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import SwitchRow from "@/components/SwitchRow";
import { SEASON_MODE_OPTIONS } from "@/components/seasons/seasonModeOptions";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { selectSettings, updateSettings } from "@/state/reducers/settingsReducer";

import ChoiceRow from "./ChoiceRow";

const CLOCK_OPTIONS = [
    { value: false, label: "12-hour" },
    { value: true, label: "24-hour" }
];

const DisplaySection = () => {
    const settings = useSelector(selectSettings);
    const guardedDispatch = useGuardedDispatch();
    const saveSettings = (changes) => guardedDispatch(updateSettings(changes));

    return (
        <ListGroup title="Display">
            <ChoiceRow
                icon="time-outline"
                label="Clock"
                options={CLOCK_OPTIONS}
                value={settings.hour24}
                onChange={(hour24) => saveSettings({ hour24 })}
            />
            <ChoiceRow
                icon="leaf-outline"
                label="Seasons"
                options={SEASON_MODE_OPTIONS}
                value={settings.seasonMode}
                onChange={(seasonMode) => saveSettings({ seasonMode })}
            />
            <SwitchRow
                icon="accessibility-outline"
                title="Reduce motion"
                isOn={settings.reducedMotion}
                onChange={(reducedMotion) => saveSettings({ reducedMotion })}
            />
        </ListGroup>
    );
};

export default DisplaySection;
