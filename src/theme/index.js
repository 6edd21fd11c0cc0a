import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import mapValues from "lodash/mapValues";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 10;
export const CARD_RADIUS = 20;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 600;

export const FONT_ASSETS = {
    Roboto_400Regular,
    Roboto_500Medium,
    ...MaterialCommunityIcons.font
};

// Each weight is its own family, so fontWeight must not be applied on top of it.
const fonts = mapValues(MD3LightTheme.fonts, (font) => ({
    ...font,
    fontFamily: font.fontWeight === "500" ? "Roboto_500Medium" : "Roboto_400Regular",
    fontWeight: "400",
    letterSpacing: 0
}));

const createTheme = (baseTheme, colors) => ({
    ...baseTheme,
    fonts,
    colors: {
        ...colors,
        background: colors.surface,
        onBackground: colors.onSurface,
        surfaceVariant: colors.surfaceContainerHighest,
        surfaceDisabled: `${colors.onSurface}1f`,
        onSurfaceDisabled: `${colors.onSurface}61`,
        stateLayer: `${colors.onSurface}1f`,
        shadow: "#000000",
        scrim: "#000000",
        backdrop: "#00000099",
        elevation: {
            level0: "transparent",
            level1: colors.surfaceContainer,
            level2: colors.surfaceContainer,
            level3: colors.surfaceContainerHigh,
            level4: colors.surfaceContainerHigh,
            level5: colors.surfaceContainerHighest
        }
    }
});

export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
