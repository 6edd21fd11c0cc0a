import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import Animated from "react-native-reanimated";

import Icon from "@/components/Common/Icon";
import Touchable from "@/components/Common/Touchable";
import { useTransitionStyle } from "@/hooks/useTransitionStyle";
import { CARD_RADIUS } from "@/theme";

export const TABS = {
    index: { label: "Home", icon: "weather-sunset" },
    profiles: { label: "Profiles", icon: "cards" },
    schedule: { label: "Schedule", icon: "clock-outline" },
    settings: { label: "Settings", icon: "cog-outline" }
};

const Tab = ({ label, icon, isSelected, onPress }) => {
    const { colors } = useTheme();
    const transition = useTransitionStyle("backgroundColor");
    const backgroundColor = isSelected
        ? colors.secondaryContainer
        : colors.surfaceContainer;
    const color = isSelected ? colors.onSurface : colors.onSurfaceVariant;
    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={onPress}
        >
            <Animated.View style={[styles.indicator, { backgroundColor }, transition]}>
                <Icon name={icon} color={color} />
            </Animated.View>
            <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={{ color }}>
                {label}
            </Text>
        </Touchable>
    );
};

const TabBar = ({ state, navigateToTab, insets, onHeightChange }) => {
    const { colors } = useTheme();
    return (
        <View
            role="navigation"
            style={{
                backgroundColor: colors.surfaceContainer,
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right
            }}
            onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        >
            <View role="tablist" collapsable={false} style={styles.tabs}>
                {state.routes.map((route, index) => (
                    <Tab
                        key={route.key}
                        {...TABS[route.name]}
                        isSelected={index === state.index}
                        onPress={() => navigateToTab(route.key)}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    tabs: { flexDirection: "row", padding: 2 },
    tab: {
        flex: 1,
        alignItems: "center",
        gap: 4,
        paddingVertical: 10,
        borderRadius: CARD_RADIUS
    },
    indicator: {
        width: 64,
        height: 32,
        borderRadius: 16,
        alignItems: "center",
        justifyContent: "center"
    }
});

export default TabBar;
