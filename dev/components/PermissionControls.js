import capitalize from "lodash/capitalize";

import { PERMISSION_NAMES } from "../phone/phoneState";
import Checkbox from "./Checkbox";
import { usePhoneApi, usePhoneSelector } from "./usePhone";

const PermissionControls = () => {
    const api = usePhoneApi();
    const grantedNames = usePhoneSelector(({ state }) => state.permissions);
    return (
        <div className="columns">
            {PERMISSION_NAMES.map((name) => (
                <Checkbox
                    key={name}
                    label={capitalize(name)}
                    checked={grantedNames.includes(name)}
                    onChange={(isGranted) => api.setPermission(name, isGranted)}
                />
            ))}
        </div>
    );
};

export default PermissionControls;
