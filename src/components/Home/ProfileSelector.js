import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector } from "react-redux";

import ContentColumn from "@/components/Common/ContentColumn";
import { SCREEN_MARGIN } from "@/theme";
import { CUSTOM_ENTRY } from "@/utils/profiles";

import ProfileChip from "./ProfileChip";

// Space kept after the selected chip, so that part of the next one shows.
const TRAILING_SPACE = 56;

const ProfileSelector = () => {
    const profiles = useSelector((state) => state.profiles);
    const activeId = useSelector((state) => state.filter.activeProfileId);
    const isMotionReduced = useReducedMotion();
    const isFocused = useIsFocused();
    const [viewportWidth, setViewportWidth] = useState(0);
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    const activeChipRef = useRef(null);

    useEffect(() => {
        if (!isFocused || viewportWidth === 0) return;
        activeChipRef.current?.measureLayout(contentRef.current, (left, top, width) => {
            const overflow = left + width + TRAILING_SPACE - viewportWidth;
            const x = Math.max(0, Math.min(overflow, left - SCREEN_MARGIN));
            scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
        });
    }, [activeId, profiles, isFocused, isMotionReduced, viewportWidth]);

    return (
        <ContentColumn>
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.viewport}
                onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
            >
                <View
                    ref={contentRef}
                    role="radiogroup"
                    aria-label="Profile"
                    collapsable={false}
                    style={styles.chips}
                >
                    {[CUSTOM_ENTRY, ...profiles].map(({ id, name }) => (
                        <ProfileChip
                            key={id}
                            ref={id === activeId ? activeChipRef : null}
                            id={id}
                            name={name}
                            isActive={id === activeId}
                        />
                    ))}
                </View>
            </ScrollView>
        </ContentColumn>
    );
};

const styles = StyleSheet.create({
    viewport: { marginHorizontal: -SCREEN_MARGIN },
    chips: {
        flexDirection: "row",
        gap: 8,
        paddingVertical: 8,
        paddingHorizontal: SCREEN_MARGIN
    }
});

export default ProfileSelector;
