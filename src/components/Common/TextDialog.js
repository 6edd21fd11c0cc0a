import { useFormik } from "formik";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import FormDialog from "./FormDialog";
import SupportingText from "./SupportingText";
import TextField from "./TextField";

/** A dialog with one text field. `onSubmit(text)` returns an error message, or null. */
const TextDialog = ({
    title,
    label,
    hint,
    initialText = "",
    onSubmit,
    onDismiss,
    ...inputProps
}) => {
    const { colors } = useTheme();
    const inputRef = useRef(null);
    const form = useFormik({
        initialValues: { text: initialText },
        async onSubmit({ text }, { setFieldError }) {
            const error = onSubmit(text);
            if (error) setFieldError("text", error);
            else onDismiss();
        }
    });
    const error = form.errors.text;

    return (
        <FormDialog
            title={title}
            form={form}
            submitLabel="Save"
            initialFocusRef={inputRef}
            onDismiss={onDismiss}
        >
            <View style={styles.field}>
                <TextField
                    ref={inputRef}

                    label={label}
                    aria-label={label}
                    value={form.values.text}
                    error={Boolean(error)}
                    returnKeyType="done"

                    style={{ backgroundColor: colors.surfaceContainerHigh }}
                    onChangeText={form.handleChange("text")}
                    onSubmitEditing={form.submitForm}
                    {...inputProps}
                />
                <SupportingText isError={Boolean(error)}>{error ?? hint}</SupportingText>
            </View>
        </FormDialog>
    );
};

const styles = StyleSheet.create({
    field: { gap: 8 }
});

export default TextDialog;
