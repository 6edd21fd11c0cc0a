import { StyleSheet } from "react-native";

import Card from "@/components/Common/Card";
import Screen from "@/components/Common/Screen";
import SupportingText from "@/components/Common/SupportingText";

import paragraphs from "../../../assets/licence.json";

const LicenceScreen = () => (
    <Screen title="Licence" hasBackButton>
        <Card style={styles.card}>
            {paragraphs.map((paragraph, index) => (
                <SupportingText key={index}>{paragraph}</SupportingText>
            ))}
        </Card>
    </Screen>
);

const styles = StyleSheet.create({
    card: { padding: 16, gap: 12 }
});

export default LicenceScreen;
