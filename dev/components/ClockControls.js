import moment from "moment";
import { useState } from "react";

import { MINUTE_MS, toInstant, toLocalTime } from "@/utils/localTime";

import { listAlarms } from "../phone/phoneState";
import Checkbox from "./Checkbox";
import { createZone, usePhoneApi, usePhoneClock, usePhoneSelector } from "./usePhone";

const SKIP_MINUTES_BY_LABEL = { "+1 min": 1, "+10 min": 10, "+1 h": 60, "+6 h": 360 };

const selectSwitchInstant = ({ state }) =>
    listAlarms(state).find(({ wakes }) => wakes)?.at;

const ClockControls = () => {
    const api = usePhoneApi();
    const localTime = usePhoneClock("YYYY-MM-DDTHH:mm");
    const zone = createZone(usePhoneSelector(({ state }) => state.zone));
    const isClockLive = usePhoneSelector(({ state }) => state.isClockLive);
    const is24Hour = usePhoneSelector(({ state }) => state.is24Hour);
    const [draftTime, setDraftTime] = useState(null);
    const switchInstant = usePhoneSelector(selectSwitchInstant);

    function submitClock(event) {
        event.preventDefault();
        setDraftTime(null);
        const instant = toInstant(moment.utc(draftTime ?? localTime), zone);
        api.setClock(new Date(instant).toISOString());
    }

    async function jumpToAlarm() {
        const { now } = await api.look();
        await api.advance(Math.max(0, switchInstant - now));
    }

    return (
        <>
            <form className="buttons" action={submitClock}>
                <input
                    required
                    type="datetime-local"
                    name="localTime"
                    aria-label="Date and time"
                    value={draftTime ?? localTime}
                    onChange={({ target }) => setDraftTime(target.value)}
                />
                <button>Set</button>
            </form>
            <div className="buttons">
                {Object.entries(SKIP_MINUTES_BY_LABEL).map(([label, minutes]) => (
                    <button key={label} onClick={() => api.advance(minutes * MINUTE_MS)}>
                        {label}
                    </button>
                ))}
            </div>
            <button disabled={!switchInstant} onClick={jumpToAlarm}>
                {switchInstant
                    ? `Jump to next alarm, ${toLocalTime(switchInstant, zone).format("D MMM HH:mm")}`
                    : "No alarm is set"}
            </button>
            <div className="columns">
                <Checkbox
                    label="Clock runs"
                    checked={isClockLive}
                    onChange={api.setClockLive}
                />
                <Checkbox
                    label="24-hour format"
                    checked={is24Hour}
                    onChange={api.set24HourClock}
                />
            </div>
        </>
    );
};

export default ClockControls;
