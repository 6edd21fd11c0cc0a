import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ContentColumn from "./ContentColumn";
import IconButton from "./IconButton";
import SnackbarHost from "./SnackbarHost";

const Screen = ({ title, hasBackButton = false, action, scrollRef, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
            <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
                <ContentColumn style={styles.content}>
                    <View style={styles.header}>
                        {hasBackButton && (
                            <IconButton
                                icon="arrow-left"
                                label="Back"
                                onPress={() => router.back()}
                            />
                        )}
                        <Text
                            role="heading"
                            variant="headlineMedium"
                            maxFontSizeMultiplier={1.4}
                            style={[styles.title, !hasBackButton && styles.leadingTitle]}
                        >
                            {title}
                        </Text>
                        {action}
                    </View>
                    {children}
                </ContentColumn>
            </Animated.ScrollView>
            {/* A tab uses the snackbar above the tab bar instead. */}
            {hasBackButton && <SnackbarHost bottomOffset={insets.bottom} />}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    // Lets the last card scroll clear of the snackbar and the navigation bar.
    content: { paddingTop: 12, paddingBottom: 80 },
    header: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 56,
        marginHorizontal: -8
    },
    title: { flex: 1, marginLeft: 4 },
    leadingTitle: { marginLeft: 12 }
});

export default Screen;
