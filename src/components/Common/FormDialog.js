import { ScrollView, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import Button from "./Button";
import ButtonRow from "./ButtonRow";
import ModalLayer from "./ModalLayer";

/** A dialog around the formik `form`. A tap outside it never discards typed text. */
const FormDialog = ({
    title,
    form,
    submitLabel,
    initialFocusRef,
    onDismiss,
    children
}) => {
    const { colors } = useTheme();
    return (
        <ModalLayer
            label={title}
            isBackdropEnabled={!form.dirty}
            onDismiss={onDismiss}
            // autoFocus runs before the window exists, and then opens no keyboard.
            onShow={() => initialFocusRef.current?.focus()}
        >
            <View
                style={[styles.dialog, { backgroundColor: colors.surfaceContainerHigh }]}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Text
                        role="heading"
                        variant="headlineSmall"
                        maxFontSizeMultiplier={1.5}
                    >
                        {title}
                    </Text>
                    {children}
                    <ButtonRow>
                        <Button onPress={onDismiss}>Cancel</Button>
                        <Button mode="contained" onPress={form.submitForm}>
                            {submitLabel}
                        </Button>
                    </ButtonRow>
                </ScrollView>
            </View>
        </ModalLayer>
    );
};

const styles = StyleSheet.create({
    dialog: {
        flexShrink: 1,
        alignSelf: "center",
        width: "90%",
        maxWidth: 400,
        marginVertical: 8,
        borderRadius: 28,
        overflow: "hidden"
    },
    content: { padding: 24, gap: 16 }
});

export default FormDialog;
