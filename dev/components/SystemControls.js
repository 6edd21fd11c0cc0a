import { getFirstVisitOptions } from "../browserPhone";
import Checkbox from "./Checkbox";
import { usePhoneApi, usePhoneSelector } from "./usePhone";

const SystemControls = () => {
    const api = usePhoneApi();
    const percent = usePhoneSelector(({ state }) => Math.round(state.brightness.percent));
    const isAuto = usePhoneSelector(({ state }) => state.brightness.auto);
    const isScreenOn = usePhoneSelector(({ state }) => state.isScreenOn);
    return (
        <>
            <label className="field">
                Backlight {percent} %
                <input
                    type="range"
                    value={percent}
                    onChange={({ target }) =>
                        api.setBrightness({ percent: target.valueAsNumber })
                    }
                />
            </label>
            <div className="columns">
                <Checkbox
                    label="Adaptive"
                    checked={isAuto}
                    onChange={(auto) => api.setBrightness({ auto })}
                />
                <Checkbox
                    label="Screen on"
                    checked={isScreenOn}
                    onChange={api.setScreen}
                />
            </div>
            <div className="buttons">
                <button onClick={() => api.kill()}>Kill app</button>
                <button onClick={() => api.reboot()}>Reboot</button>
                <button onClick={() => api.reset(getFirstVisitOptions())}>
                    Reinstall
                </button>
            </div>
        </>
    );
};

export default SystemControls;
