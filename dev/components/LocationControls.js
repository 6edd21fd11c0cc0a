import { LOCATIONS } from "../locations";
import { usePhoneApi, usePhoneSelector } from "./usePhone";

const ZONE_NAMES = Intl.supportedValuesOf("timeZone");
const NO_FIX = "No fix";

const Select = ({ label, value, options, onChange }) => (
    <label className="field">
        {label}
        <select value={value} onChange={({ target }) => onChange(target.value)}>
            {[...new Set([...options, value])].map((option) => (
                <option key={option}>{option}</option>
            ))}
        </select>
    </label>
);

function getLocationName(location) {
    if (!location) return NO_FIX;
    const name = Object.keys(LOCATIONS).find(
        (key) => LOCATIONS[key].lat === location.lat
    );
    return name ?? `${location.lat}, ${location.lon}`;
}

const LocationControls = () => {
    const api = usePhoneApi();
    const zoneName = usePhoneSelector(({ state }) => state.zone);
    const location = usePhoneSelector(({ state }) => state.location);
    return (
        <div className="columns">
            <Select
                label="Time zone"
                value={zoneName}
                options={ZONE_NAMES}
                onChange={api.setZone}
            />
            <Select
                label="Location"
                value={getLocationName(location)}
                options={[NO_FIX, ...Object.keys(LOCATIONS)]}
                onChange={(name) => api.setLocation(LOCATIONS[name] ?? null)}
            />
        </div>
    );
};

export default LocationControls;
