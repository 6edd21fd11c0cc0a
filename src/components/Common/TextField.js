import { useState } from "react";
import { TextInput } from "react-native-paper";

/** An outlined field whose text is selected when it gains focus. */
const TextField = (props) => {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <TextInput
            disableFullscreenUI
            mode="outlined"
            submitBehavior="submit"
            // If it stays set, Android selects all at the next layout, even during typing.
            selectTextOnFocus={!isFocused}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...props}
        />
    );
};

export default TextField;
