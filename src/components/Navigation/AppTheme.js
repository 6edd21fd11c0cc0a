import { NavigationBar } from "expo-navigation-bar";
import { DefaultTheme, ThemeProvider, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import { DARK_THEME, LIGHT_THEME } from "@/theme";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

const createNavigationTheme = ({ dark, colors }) => ({
    ...DefaultTheme,
    dark,
    colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surfaceContainer,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error
    }
});

const SystemBars = () => {
    const contentStyle = useTheme().dark ? "light" : "dark";
    const isOverScene = usePathname() === "/";
    return (
        <>
            <StatusBar style={isOverScene ? "light" : contentStyle} />
            <NavigationBar style={contentStyle} />
        </>
    );
};

const AppTheme = ({ children }) => {
    const systemScheme = useColorScheme();
    const setting = useSelector((state) => state.settings.theme);
    const scheme = setting === "system" ? systemScheme : setting;
    const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    useEffect(() => {
        SystemUI.setBackgroundColorAsync(theme.colors.surface);
    }, [theme]);

    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <ThemeProvider value={navigationTheme}>
                <SystemBars />
                {children}
            </ThemeProvider>
        </PaperProvider>
    );
};

export default AppTheme;
