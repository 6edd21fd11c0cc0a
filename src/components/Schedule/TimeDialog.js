import { useFormik } from "formik";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import FormDialog from "@/components/Common/FormDialog";
import SegmentedControl from "@/components/Common/SegmentedControl";
import SupportingText from "@/components/Common/SupportingText";
import TextField from "@/components/Common/TextField";
import {
    createTimeFieldsSchema,
    joinTimeFields,
    splitTimeOfDay
} from "@/utils/timeInput";

const PERIOD_LABELS = { AM: "AM", PM: "PM" };
const FIELD_HEIGHT = 72;

const TimeField = ({ form, name, label, ...inputProps }) => {
    const error = form.touched[name] && form.errors[name];
    return (
        <View style={styles.field}>
            <TextField
                inputMode="numeric"

                maxFontSizeMultiplier={1.2}
                aria-label={label}
                value={form.values[name]}
                error={Boolean(error)}
                style={styles.input}
                outlineStyle={styles.outline}
                onChangeText={form.handleChange(name)}
                {...inputProps}
            />
            <SupportingText variant="bodySmall" isError={Boolean(error)}>
                {error || label}
            </SupportingText>
        </View>
    );
};

/** Material's time input dialog. `time` and the argument of `onConfirm` are "HH:mm". */
const TimeDialog = ({ title, time, is24Hour, onConfirm, onDismiss }) => {
    const hourRef = useRef(null);
    const minuteRef = useRef(null);
    const form = useFormik({
        initialValues: splitTimeOfDay(time, is24Hour),
        validationSchema: createTimeFieldsSchema(is24Hour),
        onSubmit: (fields) => onConfirm(joinTimeFields(fields, is24Hour))
    });

    return (
        <FormDialog
            title={title}
            form={form}
            submitLabel="OK"
            initialFocusRef={hourRef}
            onDismiss={onDismiss}
        >
            <View style={styles.fields}>
                <TimeField
                    ref={hourRef}
                    form={form}
                    name="hour"
                    label="Hour"
                    returnKeyType="next"
                    onSubmitEditing={() => minuteRef.current.focus()}
                />
                <Text
                    aria-hidden
                    allowFontScaling={false}
                    variant="displayMedium"
                    style={styles.colon}
                >
                    :
                </Text>
                <TimeField
                    ref={minuteRef}
                    form={form}
                    name="minute"
                    label="Minute"
                    returnKeyType="done"
                    onSubmitEditing={form.submitForm}
                />
            </View>
            {!is24Hour && (
                <SegmentedControl
                    label="AM or PM"
                    labels={PERIOD_LABELS}
                    value={form.values.period}
                    onChange={form.handleChange("period")}
                />
            )}
        </FormDialog>
    );
};

const styles = StyleSheet.create({
    fields: { flexDirection: "row", gap: 8 },
    field: { flex: 1, gap: 6 },
    input: { height: FIELD_HEIGHT, fontSize: 44, textAlign: "center" },
    outline: { borderRadius: 12 },
    colon: { lineHeight: FIELD_HEIGHT - 6 }
});

export default TimeDialog;
