// Material 3's tonal-spot scheme for the seed colour #F28C28.

export const DARK_COLORS = {
    primary: "#ffb77d",
    onPrimary: "#4d2600",
    primaryContainer: "#6c3a07",
    onPrimaryContainer: "#ffdcc3",
    secondary: "#e3c0a5",
    onSecondary: "#412c19",
    secondaryContainer: "#5a422e",
    onSecondaryContainer: "#ffdcc3",
    surface: "#19120c",
    surfaceContainer: "#261e18",
    surfaceContainerHigh: "#312822",
    surfaceContainerHighest: "#3c332c",
    onSurface: "#efe0d6",
    onSurfaceVariant: "#d6c3b6",
    outline: "#9e8e82",
    outlineVariant: "#51443b",
    error: "#ffb4ab",
    onError: "#690005",
    errorContainer: "#93000a",
    onErrorContainer: "#ffdad6",
    // Not inverted: a light snackbar would be too bright in a dark room.
    inverseSurface: "#3c332c",
    inverseOnSurface: "#efe0d6",
    inversePrimary: "#ffb77d"
};

export const LIGHT_COLORS = {
    primary: "#88511e",
    onPrimary: "#ffffff",
    primaryContainer: "#ffdcc3",
    onPrimaryContainer: "#6c3a07",
    secondary: "#745943",
    onSecondary: "#ffffff",
    secondaryContainer: "#ffdcc3",
    onSecondaryContainer: "#5a422e",
    surface: "#fff8f5",
    surfaceContainer: "#fbebe1",
    surfaceContainerHigh: "#f5e5db",
    surfaceContainerHighest: "#efe0d6",
    onSurface: "#221a14",
    onSurfaceVariant: "#51443b",
    outline: "#847469",
    outlineVariant: "#d6c3b6",
    error: "#ba1a1a",
    onError: "#ffffff",
    errorContainer: "#ffdad6",
    onErrorContainer: "#93000a",
    inverseSurface: "#382f28",
    inverseOnSurface: "#feeee4",
    inversePrimary: "#ffb77d"
};

/** For content drawn over the scene, which is the same in both themes. */
export const SCENE_COLORS = {
    text: "#ffffff",
    badge: "#000000a6",
    scrim: ["#00000000", "#000000a6"],
    statusBar: "#00000059",
    toggleOn: DARK_COLORS.primary,
    onToggleOn: DARK_COLORS.onPrimary,
    toggleOff: "#00000073",
    onToggleOff: DARK_COLORS.onPrimaryContainer
};

export const DUSK_GRADIENT = ["#ffb77d", "#c2410c", "#ffb77d"];
