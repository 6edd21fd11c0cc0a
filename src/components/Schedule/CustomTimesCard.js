import { useFormik } from "formik";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { updateSchedule } from "@/state/commands/schedule";
import { formatTimeOfDay } from "@/utils/localTime";
import { customTimesSchema } from "@/utils/timeInput";

import TimeDialog from "./TimeDialog";
import WindowCard from "./WindowCard";

const FIELDS = {
    onTime: { icon: "weather-night", label: "Turns on" },
    offTime: { icon: "white-balance-sunny", label: "Turns off" }
};

const CustomTimesCard = () => {
    const dispatch = useDispatch();
    const onTime = useSelector((state) => state.schedule.onTime);
    const offTime = useSelector((state) => state.schedule.offTime);
    const is24Hour = useSelector((state) => state.session.is24Hour);
    const [editedField, setEditedField] = useState(null);
    const form = useFormik({
        initialValues: { onTime, offTime },
        enableReinitialize: true,
        validationSchema: customTimesSchema,
        onSubmit: async (times) => dispatch(updateSchedule(times))
    });

    async function confirmTime(time) {
        setEditedField(null);
        await form.setFieldValue(editedField, time);
        await form.submitForm();
    }

    const getFigureProps = (field) => ({
        ...FIELDS[field],
        time: form.values[field],
        onPress: () => setEditedField(field)
    });
    const savedWindow = [onTime, offTime]
        .map((time) => formatTimeOfDay(time, is24Hour))
        .join(" to ");

    return (
        <>
            <WindowCard
                start={getFigureProps("onTime")}
                end={getFigureProps("offTime")}
                error={form.errors.offTime}
                errorDetail={`Not saved. The filter still runs from ${savedWindow}.`}
            />
            {editedField && (
                <TimeDialog
                    title={`${FIELDS[editedField].label} at`}
                    time={form.values[editedField]}
                    is24Hour={is24Hour}
                    onConfirm={confirmTime}
                    onDismiss={() => setEditedField(null)}
                />
            )}
        </>
    );
};

export default CustomTimesCard;
