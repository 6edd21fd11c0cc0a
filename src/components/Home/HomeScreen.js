import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ContentColumn from "@/components/Common/ContentColumn";
import { SCENE_COLORS } from "@/theme/colors";

import BrightnessCard from "./BrightnessCard";
import CustomActions from "./CustomActions";
import HomeBanners from "./HomeBanners";
import ProfileSelector from "./ProfileSelector";
import ScenePreview from "./ScenePreview";
import TintCard from "./TintCard";

const HomeScreen = () => {
    const insets = useSafeAreaInsets();
    return (
        <View role="main" style={styles.screen}>
            {/* Otherwise this ancestor takes the first tap on a dialog's buttons. */}
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <ScenePreview />
                <HomeBanners />
                <ProfileSelector />
                <ContentColumn>
                    <TintCard />
                    <BrightnessCard />
                    <CustomActions />
                </ContentColumn>
            </ScrollView>
            <View style={[styles.statusBarScrim, { height: insets.top }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { paddingBottom: 16 },
    statusBarScrim: {
        position: "absolute",
        width: "100%",
        backgroundColor: SCENE_COLORS.statusBar
    }
});

export default HomeScreen;
